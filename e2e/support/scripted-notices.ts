import { SERVER_URL } from "./addresses.ts";
import { test as base } from "./fixtures.ts";

/** For tests that send the preview's scripted notices. It leaves the town's notices as it found them. */
export const test = base.extend({
  async app({ app, request, database }, use) {
    await use(app);
    // Withdrawing comes first, because that is how the server learns that its content has changed.
    await request.delete(`${SERVER_URL}/dev/notices`);
    await database.deleteFrom("contentItems").where("kind", "=", "notices").where("id", "like", "scripted-%").execute();
  },
});

export { expect } from "./fixtures.ts";
