import { announcementOf, noticeSchema, type Notice } from "@machiayumi/contract";
import { currentProfile } from "@/domain/profile/profile";
import { readWalker } from "@/storage/walker";
import { devHttp } from "../network";
import { phone } from "../phone";
import { services } from "../services";

/** Publishes the script's next notice on the real server. */
export async function publishNotice(): Promise<Notice> {
  const { data } = await devHttp.post<unknown>("/dev/notices", {});
  return noticeSchema.parse(data);
}

/** Publishes a notice, and plays the part of the city's gateway. */
export async function pushNotice(): Promise<void> {
  const notice = await publishNotice();
  const { language } = currentProfile(await readWalker(services.db));
  phone.push.deliver(announcementOf(notice, language));
}

export async function withdrawNotices(): Promise<void> {
  await devHttp.delete("/dev/notices");
}
