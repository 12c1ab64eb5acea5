import { pictureUrl } from "@/domain/content/picture-url";
import type { Session } from "@/domain/session/session";
import { listContent } from "@/storage/content";
import { listUnlockedPhotos } from "@/storage/unlocked-photos";
import { logFailure } from "@/utils/errors";
import { oneAtATime } from "@/utils/one-at-a-time";

/** Locked photos are kept too, so that one unlocked on a walk with no connection still opens. */
export const keepAlbumPictures = oneAtATime(async (session: Session) => {
  const unlocked = (await listUnlockedPhotos(session.db)).map(({ milestone }) => milestone);
  for (const { imageUrl } of [...unlocked, ...(await listContent(session.db, "milestones"))]) {
    await session.pictures.keep(pictureUrl(session, imageUrl)).catch(logFailure);
  }
});
