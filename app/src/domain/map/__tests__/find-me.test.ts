import { city } from "@machiayumi/contract";
import { eastOfCentre } from "@/test/map";
import { createTestPhone } from "@/test/test-phone";
import { findMe } from "../find-me";

function allowedPhone() {
  const phone = createTestPhone();
  phone.permissions.location.set("granted");
  return phone;
}

test("a walker in the city is found", async () => {
  expect(await findMe(allowedPhone())).toMatchObject(city.centre);
});

test.each([
  ["denied", (phone) => phone.permissions.location.set("denied")],
  ["off", (phone) => phone.location.precisionSetting.set("off")],
  ["approximate", (phone) => phone.location.precisionSetting.set("approximate")],
  ["outside", (phone) => phone.location.moveTo(eastOfCentre(50_000))],
])("a position that is %s is reported as such", async (obstacle, arrange) => {
  const phone = allowedPhone();
  arrange(phone);
  expect(await findMe(phone)).toBe(obstacle);
});
