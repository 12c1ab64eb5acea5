import type { ja } from "./ja";

export const en: typeof ja = {
  title: "Audit log",
  description: "Who changed or exported what, and when. Its lines cannot be edited or deleted.",
  search: "Search by editor or subject",
  allActions: "All actions",
  time: "Time",
  editor: "Editor",
  action: "Action",
  subject: "Subject",
  command: "Server command",
  actions: {
    content_drafted: "Saved a draft",
    content_published: "Published",
    content_updated: "Changed",
    content_withdrawn: "Withdrew",
    content_deleted: "Deleted a draft",
    image_uploaded: "Uploaded a picture",
    spots_imported: "Imported spots",
    route_imported: "Imported a route",
    signed_in: "Signed in",
    password_changed: "Changed their password",
    editor_added: "Added an editor",
    password_reset: "Reset a password",
    editor_removed: "Removed an editor",
  },
};
