import type { Session } from "@/domain/session/session";
import { listContent } from "@/storage/content";
import { listUnlockedPhotos } from "@/storage/unlocked-photos";
import { logFailure } from "@/utils/errors";
import { oneAtATime } from "@/utils/one-at-a-time";
import { pictureUrl } from "./picture-url";

/** Fetches ahead what is first needed out on a walk, where the signal may be poor: AR artwork and album photos. */
export const keepPictures = oneAtATime(async (session: Session) => {
  const unlocked = (await listUnlockedPhotos(session.db)).map(({ milestone }) => milestone);
  const artwork = await listContent(session.db, "arAssets");
  const milestones = await listContent(session.db, "milestones");
  for (const { imageUrl } of [...artwork, ...unlocked, ...milestones]) {
    await session.pictures.keep(pictureUrl(session, imageUrl)).catch(logFailure);
  }
});
