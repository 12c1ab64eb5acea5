import * as fc from "fast-check";
import { expect, it } from "vitest";
import { CONTENT_KINDS, contentSchemas } from "../content.ts";

const imageUrl = "/images/0a1b.jpg";
const instant = "2027-03-01T00:00:00.000Z";
const point = [33, 130.4];

const SMALLEST = {
  spots: { name: "灯台", category: "tourism", lat: 33, lng: 130.4, description: "", updatedAt: instant },
  routes: { name: "港の道", description: "", polyline: [point, point], lengthM: 0, estMinutes: 1 },
  arAssets: { spotId: "s1", imageUrl, heightM: 0, infoText: "" },
  milestones: { thresholdSteps: 1, imageUrl, title: "灯台", caption: "" },
  notices: { title: "お知らせ", body: "", publishedAt: instant },
  campaigns: {
    title: "一日ラリー",
    description: "",
    prize: "",
    startsAt: "2027-03-01",
    endsAt: "2027-03-01",
    requiredCheckins: [],
    entryFormFields: [],
  },
};

const check = (kind, fields) => contentSchemas[kind].safeParse({ id: "x1", ...SMALLEST[kind], ...fields });

it.each(CONTENT_KINDS)("accepts %s with no English and no optional fields", (kind) => {
  expect(check(kind).error).toBeUndefined();
});

it("drops a field that a newer server has added", () => {
  expect(check("notices", { pinned: true }).data).toEqual({ id: "x1", ...SMALLEST.notices });
});

it("gives an AR asset a radius of 30 m by default", () => {
  expect(check("arAssets").data.triggerRadiusM).toBe(30);
});

it.each([
  ["spots", "id", "a/b"],
  ["spots", "name", "\u3000"],
  ["spots", "lat", 130.4],
  ["spots", "photoUrl", "https://example.com/images/a.jpg"],
  ["routes", "polyline", [point]],
  ["arAssets", "bearingDeg", 361],
  ["milestones", "thresholdSteps", 0],
  ["notices", "body", "a\u0000"],
  ["campaigns", "endsAt", "2027-02-28"],
  ["campaigns", "requiredCheckins", ["s1", "s1"]],
])("refuses %s whose %s is %j", (kind, field, value) => {
  expect(check(kind, { [field]: value }).error.issues).toMatchObject([{ path: [field] }]);
});

it.each(CONTENT_KINDS)("accepts again, unchanged, whatever it has accepted as one of the %s", async (kind) => {
  const anyField = fc.constantFrom(...Object.keys(SMALLEST[kind]));
  const accepted = fc
    .tuple(anyField, fc.oneof(fc.string({ unit: "binary" }), fc.nat(400)))
    .map(([field, value]) => check(kind, { [field]: value }).data)
    .filter(Boolean);

  await fc.assert(
    fc.property(accepted, (item) => {
      expect(contentSchemas[kind].parse(JSON.parse(JSON.stringify(item)))).toEqual(item);
    }),
  );
});
