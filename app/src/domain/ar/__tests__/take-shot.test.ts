import { createTestPhone } from "@/test/test-phone";
import { anchorAt } from "../placement";
import { rolled } from "../pose";
import { takeShot } from "../take-shot";

const anchor = anchorAt(0, 1.5);
const frame = { width: 390, height: 800 };

test("the shutter knocks without waiting for the camera", () => {
  const phone = createTestPhone();
  void takeShot(phone, { takeStill: () => new Promise(() => undefined) }, { pose: anchor, anchor, frame });
  expect(phone.haptics.felt).toEqual(["knock"]);
});

test("the still is aligned by how the phone was held at the shutter", async () => {
  const phone = createTestPhone();
  const align = jest.spyOn(phone.composer, "alignWithScreen");
  const still = { uri: "file:///still.jpg", width: 4000, height: 3000 };
  await takeShot(phone, { takeStill: async () => still }, { pose: rolled(anchor, 80), anchor, frame });
  expect(align).toHaveBeenCalledWith(still, expect.closeTo(80));
});
