import { CONTENT_KINDS, type ContentKind } from "@machiayumi/contract";
import type { ComponentType } from "react";
import type { RouteObject } from "react-router";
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
  page(paths.home, async () => (await import("@/features/overview/components/overview-page")).OverviewPage),
  page(
    paths.participation,
    async () => (await import("@/features/participation/components/participation-list-page")).ParticipationListPage,
  ),
  page(
    paths.campaignParticipation(":id"),
    async () => (await import("@/features/participation/components/participation-page")).ParticipationPage,
  ),
  page(paths.posters, async () => (await import("@/features/posters/components/posters-page")).PostersPage),
  page(paths.spotPoster(":id"), async () => (await import("@/features/posters/components/print-pages")).SpotPosterPage),
  page(
    paths.campaignPosters(":id"),
    async () => (await import("@/features/posters/components/print-pages")).CampaignPostersPage,
  ),
  page(paths.fairPlay, async () => (await import("@/features/fair-play/components/fair-play-page")).FairPlayPage),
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
