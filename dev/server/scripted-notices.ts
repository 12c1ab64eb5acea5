import { randomUUID } from "node:crypto";
import { selectContent } from "@machiayumi/backend/content/queries";
import { saveContent, saveManyContent } from "@machiayumi/backend/content/store";
import type { Routes } from "@machiayumi/backend/parts";

const ID_PREFIX = "scripted-";

const EVENING_WALK = {
  title: "「夕暮れの港ウォーク」を今週末に開催します",
  titleEn: "Harbour sunset walk this weekend",
  body: "旧税関から岬の灯台まで、約3キロメートルをガイドと一緒に歩きます。申し込みは不要です。\n\n集合場所は、案内ページ（https://example.com/shionagi/sunset-walk）をご覧ください。\n\n担当：観光文化課",
  bodyEn:
    "Walk the three kilometres from the old customs house to the lighthouse with a guide. There is no need to book.\n\nThe meeting point is on the event page (https://example.com/shionagi/sunset-walk).\n\nTourism and Culture Division",
};
const PATH_CLOSURE = {
  title: "強風のため、海辺の遊歩道を通行止めにしています",
  titleEn: "Seaside path closed in high winds",
  body: "高波のおそれがあるため、海辺の遊歩道を通行止めにしています。風がおさまるまで、海には近づかないでください。\n\n担当：生活安全課",
  bodyEn:
    "The seaside path is closed because of the risk of high waves. Please keep away from the water until the wind drops.\n\nCommunity Safety Division",
};

/** Lets the preview publish and withdraw notices as an editor would, with no sign-in. */
export const scriptedNoticeRoutes: Routes = async (server, { database, clock }) => {
  const listScripted = () => selectContent(database, "notices").where("id", "like", `${ID_PREFIX}%`).execute();

  server.post("/dev/notices", { schema: { hide: true } }, async () => {
    const texts = (await listScripted()).length % 2 === 0 ? EVENING_WALK : PATH_CLOSURE;
    const item = { ...texts, id: ID_PREFIX + randomUUID(), publishedAt: new Date(clock.now()).toISOString() };
    await saveContent(database, "notices", { item, status: "published" }, clock.now());
    return item;
  });

  server.delete("/dev/notices", { schema: { hide: true } }, async (_request, reply) => {
    const withdrawals = (await listScripted()).map(({ item }) => ({ item, status: "withdrawn" as const }));
    await saveManyContent(database, "notices", withdrawals, clock.now());
    return reply.code(204).send();
  });
};
