import type { ContentRecord } from "@machiayumi/contract/admin/content";
import { SchedulePanel } from "../fields/schedule-panel";
import { BilingualField, TextsPanel } from "../fields/texts-panel";

export function NoticeForm({ saved }: { saved: ContentRecord | undefined }) {
  return (
    <>
      <TextsPanel>
        <BilingualField name="title" />
        <BilingualField name="body" />
      </TextsPanel>
      <SchedulePanel hasGoneOut={saved?.status === "published"} />
    </>
  );
}
