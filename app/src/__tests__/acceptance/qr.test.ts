import { screen } from "@testing-library/react-native";
import { aSpot } from "@/test/examples";
import { openApp, press } from "@/test/open-app";
import { openScanner, scan } from "@/test/scanning";
import { createTestPhone } from "@/test/test-phone";

test("QR codes", async () => {
  const phone = createTestPhone();
  phone.server.publish("spots", aSpot({ id: "s1" }));
  await openApp(phone);
  await openScanner();

  await scan(phone, "app:spot:s1");

  expect(await screen.findByRole("heading", { name: "Brick Bridge" })).toBeOnTheScreen();
  expect(screen.getByText("A bridge of three arches.")).toBeOnTheScreen();

  await press("Close");
  await scan(phone, "https://example.com/menu");

  expect(await screen.findByText("Not an app code")).toBeOnTheScreen();
});
