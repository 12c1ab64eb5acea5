import { CONTENT_KINDS, type ContentKind } from "@machiayumi/contract";
import type { ComponentType } from "react";
import { Navigate, type RouteObject } from "react-router";
import { paths } from "@/config/paths";
import { SignOutPage } from "@/features/sign-in/components/sign-out-page";

/** A page whose code is fetched when it is first opened. */
function page(path: string, load: () => Promise<ComponentType>): RouteObject {
  return { path, lazy: { Component: load } };
}

function contentPages(kind: ContentKind): RouteObject[] {
  async function list() {
    const { ContentListPage } = await import("@/features/content/components/list/content-list-page");
    return { element: <ContentListPage key={kind} kind={kind} /> };
  }

  async function editor() {
    const { ContentEditPage } = await import("@/features/content/components/editor/content-edit-page");
    return { element: <ContentEditPage key={kind} kind={kind} /> };
  }

  return [
    { path: paths.contentList(kind), lazy: list },
    { path: paths.newContent(kind), lazy: editor },
    { path: paths.editContent(kind, ":id"), lazy: editor },
  ];
}

export const pages: RouteObject[] = [
  { path: paths.home, element: <Navigate replace to={paths.contentList("spots")} /> },
  ...CONTENT_KINDS.flatMap(contentPages),
  page(paths.importSpots, async () => (await import("@/features/imports/components/spot-import-page")).SpotImportPage),
  page(
    paths.importRoute,
    async () => (await import("@/features/imports/components/route-import-page")).RouteImportPage,
  ),
  page(paths.editors, async () => (await import("@/features/editors/components/editors-page")).EditorsPage),
  page(paths.password, async () => (await import("@/features/editors/components/password-page")).PasswordPage),
  page(paths.audit, async () => (await import("@/features/audit/components/audit-page")).AuditPage),
  { path: paths.signOut, Component: SignOutPage },
];
