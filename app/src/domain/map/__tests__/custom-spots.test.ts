import { listCustomSpots, removeCustomSpot } from "@/storage/custom-spots";
import { aCustomSpot, addCustomSpots } from "@/test/map";
import { createTestPhone } from "@/test/test-phone";
import { customSpotFieldsSchema, saveCustomSpot } from "../custom-spots";

const check = (fields) => customSpotFieldsSchema.safeParse({ icon: "star", name: "Bench", note: "", ...fields });

describe("the fields", () => {
  test.each([
    ["an empty name", { name: "" }, "empty"],
    ["a name of full-width spaces", { name: "　　" }, "empty"],
    ["a name of 31 characters", { name: "あ".repeat(31) }, "too_long"],
    ["a name with a control character", { name: "a\0b" }, "bad_character"],
    ["a note of 501 characters", { note: "あ".repeat(501) }, "too_long"],
  ])("%s is refused", (_, fields, code) => {
    expect(check(fields).error.issues).toMatchObject([{ message: code }]);
  });

  test("a kanji outside the basic plane counts as one character", () => {
    expect(check({ name: "𠮷".repeat(30) }).success).toBe(true);
  });

  test("half-width kana and stray spaces are tidied", () => {
    expect(check({ name: " ﾍﾞﾝﾁ　１ " }).data.name).toBe("ベンチ 1");
  });

  test("a note keeps its line breaks", () => {
    expect(check({ note: "Shade\nWater" }).data.note).toBe("Shade\nWater");
  });
});

describe("saving", () => {
  async function phoneWith(count) {
    const phone = createTestPhone();
    await addCustomSpots(phone, count);
    return phone;
  }

  test("a spot that is saved twice is stored once", async () => {
    const phone = createTestPhone();
    const spot = aCustomSpot(phone, { note: "'); DROP TABLE custom_spots; --" });
    await Promise.all([saveCustomSpot(phone, spot), saveCustomSpot(phone, spot)]);
    expect(await listCustomSpots(phone.db)).toEqual([spot]);
  });

  test("of two spots that race for the last place, one is refused", async () => {
    const phone = await phoneWith(199);
    const saves = [aCustomSpot(phone), aCustomSpot(phone)].map((spot) => saveCustomSpot(phone, spot));
    expect(await Promise.all(saves)).toEqual([true, false]);
    expect(await listCustomSpots(phone.db)).toHaveLength(200);
  });

  test("a spot can still be edited at the limit", async () => {
    const phone = await phoneWith(200);
    const [first] = await listCustomSpots(phone.db);
    await saveCustomSpot(phone, { ...first, name: "Renamed" });
    expect(await listCustomSpots(phone.db)).toContainEqual({ ...first, name: "Renamed" });
  });

  test("deleting a spot makes room for another", async () => {
    const phone = await phoneWith(200);
    const [first] = await listCustomSpots(phone.db);
    await removeCustomSpot(phone.db, first.id);
    expect(await saveCustomSpot(phone, aCustomSpot(phone))).toBe(true);
  });
});
