import type { ContentKind } from "@machiayumi/contract";

const contentList = (kind: ContentKind) => (kind === "arAssets" ? "/ar-assets" : `/${kind}`);

/** Addresses below /admin. Given ":id", a builder returns its route's pattern. */
export const paths = {
  home: "/",
  contentList,
  newContent: (kind: ContentKind) => `${contentList(kind)}/new`,
  editContent: (kind: ContentKind, id: string) => `${contentList(kind)}/${id}/edit`,
  importSpots: "/imports/spots",
  importRoute: "/imports/route",
  posters: "/posters",
  spotPoster: (id: string) => `/posters/spots/${id}`,
  campaignPosters: (id: string) => `/posters/campaigns/${id}`,
  participation: "/participation",
  campaignParticipation: (id: string) => `/participation/${id}`,
  fairPlay: "/fair-play",
  editors: "/editors",
  audit: "/audit",
  password: "/password",
  signOut: "/sign-out",
};
