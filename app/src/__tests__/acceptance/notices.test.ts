import { announcementOf } from "@machiayumi/contract";
import { screen } from "@testing-library/react-native";
import { aNotice } from "@/test/examples";
import { happen, openApp, press } from "@/test/open-app";
import { createTestPhone } from "@/test/test-phone";

test("Push notice", async () => {
  const phone = createTestPhone();
  const notice = aNotice();
  await openApp(phone);
  phone.server.publish("notices", notice);
  await happen(() => phone.push.deliver(announcementOf(notice, "en")));
  await screen.findByRole("button", { name: "Notices, 1 unread" });

  await happen(() => phone.push.tap(notice.id));

  expect(await screen.findByRole("heading", { name: "Walking day" })).toBeOnTheScreen();
  expect(screen.getByText("Please join us.")).toBeOnTheScreen();
  await press("Back");
  expect(await screen.findByRole("button", { name: "Notices" })).toBeOnTheScreen();
  expect(screen.queryByText("Unread")).not.toBeOnTheScreen();
});
