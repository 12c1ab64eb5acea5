import { useMutation } from "@tanstack/react-query";
import { useEffect } from "react";
import { syncContent } from "@/domain/content/sync-content";
import { countUnread, listNotices, readNotices, type ListedNotice } from "@/domain/notices/reading";
import { useContent } from "@/hooks/content/use-content";
import { useSignal } from "@/hooks/phone/use-signal";
import { useAction } from "@/hooks/session/use-action";
import { useSession } from "@/hooks/session/use-session";
import { useStored } from "@/hooks/session/use-stored";
import { listContent } from "@/storage/content";
import { listReadIds } from "@/storage/notice-marks";
import { findLatestNotice, listNoticeIds } from "@/storage/notices";

const useReadIds = () => useStored("notice_marks", [], listReadIds);

export function useNotices(): ListedNotice[] | undefined {
  const notices = useContent("notices");
  const readIds = useReadIds();
  return notices && readIds && listNotices(notices, readIds);
}

export function useLatestNotice(): ListedNotice | null | undefined {
  const latest = useStored("content", ["latestNotice"], findLatestNotice);
  const readIds = useReadIds();
  return latest && readIds && { ...latest, read: readIds.includes(latest.id) };
}

export function useUnreadCount(): number {
  const noticeIds = useStored("content", ["noticeIds"], listNoticeIds);
  const readIds = useReadIds();
  return noticeIds && readIds ? countUnread(noticeIds, readIds) : 0;
}

export function useReadNotices() {
  return useAction(readNotices).mutate;
}

export function useOpenLink() {
  return useAction(({ system }, url: string) => system.openUrl(url)).mutate;
}

/** Asks the city for its notices now, and again when the connection changes. */
export function useNoticeFetch() {
  const session = useSession();
  const isOnline = useSignal(session.online);
  const { data, isError, mutate } = useMutation({
    mutationFn: () => syncContent(session).then(() => listContent(session.db, "notices")),
  });
  useEffect(() => mutate(), [mutate, isOnline]);
  return { published: data, hasFailed: isError, retry: () => mutate() };
}
