import { addDays } from "@machiayumi/contract";
import { describe, expect, it } from "vitest";
import { setUpBackend } from "../../test/backend.ts";
import { TODAY } from "../../test/clock.ts";
import { addContent, addImage } from "../../test/content.ts";
import { auditLines } from "../../test/editors.ts";
import { setUpEditor } from "./editing.ts";

const backend = setUpBackend();
const editor = setUpEditor(backend);

function rallyEndingIn(days, spotId = "s1") {
  const endsAt = addDays(TODAY, days);
  return { id: `rally-${spotId}`, title: "ラリー", startsAt: addDays(endsAt, -20), endsAt, requiredCheckins: [spotId] };
}

describe("withdrawing a spot", () => {
  async function withdrawSpotUsedBy(kind, fields, status) {
    await addContent(backend, "spots");
    await addContent(backend, kind, fields, status);
    return editor.saveUnpublished("spots", {}, 1);
  }

  it.each([
    ["is upcoming", 60],
    ["is live", 0],
    ["still takes entries", -7],
  ])("is refused, naming a campaign that %s", async (_phase, days) => {
    expect(await withdrawSpotUsedBy("campaigns", rallyEndingIn(days))).toMatchObject({
      code: "spot_in_use",
      errors: [{ path: "campaigns.rally-s1", message: "ラリー" }],
    });
  });

  it("is refused while it has a published AR asset", async () => {
    expect((await withdrawSpotUsedBy("arAssets")).code).toBe("spot_in_use");
  });

  it("changes and records nothing when refused", async () => {
    await withdrawSpotUsedBy("arAssets");
    expect((await editor.get("/content/spots/s1")).json()).toMatchObject({ status: "published", version: 1 });
    expect(await auditLines(backend)).toEqual([]);
  });

  it("is allowed once the campaign's entry has closed", async () => {
    expect((await withdrawSpotUsedBy("campaigns", rallyEndingIn(-8))).status).toBe("withdrawn");
  });

  it("is allowed while the campaign is a draft", async () => {
    expect((await withdrawSpotUsedBy("campaigns", rallyEndingIn(5), "draft")).status).toBe("withdrawn");
  });

  it("never succeeds together with publishing a campaign that needs it", async () => {
    for (let round = 0; round < 10; round++) {
      const { id } = await addContent(backend, "spots", { id: `s${round}` });
      const replies = await Promise.all([
        editor.saveUnpublished("spots", { id }, 1),
        editor.publish("campaigns", rallyEndingIn(5, id)),
      ]);
      expect(replies.filter(({ item }) => item)).toHaveLength(1);
    }
  });
});

describe("a draft spot", () => {
  const addDraftSpot = () => addContent(backend, "spots", { name: "灯台" }, "draft");

  it.each(["campaigns", "arAssets"])("keeps %s that name it from being published", async (kind) => {
    await addDraftSpot();
    expect(await editor.publish(kind, { ...rallyEndingIn(5), imageUrl: await addImage(backend) })).toMatchObject({
      code: "spot_not_published",
      errors: [{ path: "spots.s1", message: "灯台" }],
    });
  });

  it("can be named by a draft campaign", async () => {
    await addDraftSpot();
    expect((await editor.saveUnpublished("campaigns", rallyEndingIn(5))).status).toBe("draft");
  });

  it("cannot be deleted while a draft campaign names it", async () => {
    await addDraftSpot();
    await addContent(backend, "campaigns", rallyEndingIn(5), "draft");
    expect((await editor.delete("/content/spots/s1?version=1")).json().code).toBe("spot_in_use");
  });
});

it("refuses even a draft that names a missing spot", async () => {
  expect((await editor.saveUnpublished("campaigns", rallyEndingIn(5))).code).toBe("unknown_spot");
});

it.each([
  ["spots", "photoUrl"],
  ["milestones", "imageUrl"],
])("refuses %s whose %s has not been uploaded", async (kind, field) => {
  expect((await editor.saveUnpublished(kind, { [field]: "/images/missing.jpg" })).code).toBe("unknown_image");
});
