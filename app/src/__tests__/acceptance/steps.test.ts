import { screen } from "@testing-library/react-native";
import { aMilestone } from "@/test/examples";
import { happen, launchApp, openApp, press } from "@/test/open-app";
import { createTestPhone, TODAY } from "@/test/test-phone";

test("Health fallback", async () => {
  const phone = createTestPhone();
  phone.permissions.answerWith((name) => name !== "health");
  await launchApp(phone);
  for (const button of ["I understand", "Continue", "Continue", "Continue", "Continue"]) await press(button);
  await screen.findByText("0 steps");

  await happen(() => phone.walk(100));

  expect(await screen.findByText("100 steps")).toBeOnTheScreen();
  await press("Settings");
  expect(await screen.findByLabelText("Step source, Motion sensor")).toBeOnTheScreen();
});

test("Milestone unlock", async () => {
  const phone = createTestPhone();
  phone.server.publish("milestones", aMilestone({ thresholdSteps: 10_000 }));
  await openApp(phone);
  await happen(() => phone.walk(9_900));
  await screen.findByText("9,900 of 10,000 steps");

  await happen(() => phone.walk(150));
  await press("See the album");

  expect(await screen.findByText("Reached Mar 10")).toBeOnTheScreen();
  expect(screen.getByText("Cape lighthouse")).toBeOnTheScreen();
});

test("Ranking offline", async () => {
  const phone = createTestPhone({ now: `${TODAY}T09:41` });
  phone.server.enrol("another", { nickname: "Toshi", days: { [TODAY]: 8_000 } });
  await openApp(phone);
  await press(/^Ranking/);
  await screen.findByText("Toshi");
  await press("Back");

  await happen(() => phone.online.set(false));
  await press(/^Ranking/);

  expect(await screen.findByText("Toshi")).toBeOnTheScreen();
  expect(screen.getByText("This list is from Mar 10 09:41.")).toBeOnTheScreen();
  expect(screen.getByText("Offline – try again later")).toBeOnTheScreen();
});
