import { MINUTE_MS } from "@machiayumi/contract";
import { screen } from "@testing-library/react-native";
import { happen, openApp, press, pullToRefresh } from "@/test/open-app";
import { createTestPhone } from "@/test/test-phone";
import { databaseOnSmallDisk } from "@/test/troubles";

async function walkWithFullStorage() {
  jest.spyOn(console, "warn").mockImplementation();
  const { db, room } = databaseOnSmallDisk();
  const phone = { ...createTestPhone(), db };
  await openApp(phone);
  room.writes = 0;
  await happen(() => phone.walk(800));
  return { phone, room };
}

test("pulling to refresh blames the storage and not the connection", async () => {
  await walkWithFullStorage();
  await pullToRefresh();
  expect(await screen.findByText(/free space/)).toBeOnTheScreen();
});

test("the ranking blames the storage and not the connection", async () => {
  await walkWithFullStorage();
  await press(/^Ranking/);
  expect(await screen.findByText(/free space/)).toBeOnTheScreen();
});

test("the steps appear unaided once there is room again", async () => {
  const { phone, room } = await walkWithFullStorage();
  room.writes = Infinity;
  await happen(() => phone.clock.advance(MINUTE_MS));
  expect(await screen.findByLabelText(/^Today: 800 steps/)).toBeOnTheScreen();
});
