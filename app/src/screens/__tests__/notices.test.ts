import { announcementOf } from "@machiayumi/contract";
import { screen } from "@testing-library/react-native";
import { aNotice } from "@/test/examples";
import { happen, openApp, press, restartApp } from "@/test/open-app";
import { createTestPhone } from "@/test/test-phone";

const older = aNotice({ id: "a", titleEn: "New benches", publishedAt: "2027-03-05T00:00:00.000Z" });
const newer = aNotice({ id: "b", titleEn: "Walking day", publishedAt: "2027-03-08T15:00:00.000Z" });

async function openWith(...notices) {
  const phone = createTestPhone();
  phone.server.publish("notices", ...notices);
  await openApp(phone);
  return phone;
}

async function listedRows() {
  const rows = await screen.findAllByRole("button", { name: /2027$/ });
  return rows.map(({ props }) => props.accessibilityLabel);
}

describe("the list", () => {
  test("is newest first, dated by the city's calendar", async () => {
    await openWith(older, newer);

    await press("Notices, 2 unread");

    expect(await listedRows()).toEqual([
      "Unread, Walking day, Tue, Mar 9, 2027",
      "Unread, New benches, Fri, Mar 5, 2027",
    ]);
  });

  test("has its latest notice on Home", async () => {
    await openWith(older, newer);

    expect(await listedRows()).toEqual(["Unread, Walking day, Tue, Mar 9, 2027"]);
  });

  test("can be marked read all at once", async () => {
    await openWith(older, newer);
    await press("Notices, 2 unread");

    await press("Mark all read");

    expect(await screen.findByText("No unread notices")).toBeOnTheScreen();
    expect(screen.queryByText("Unread")).not.toBeOnTheScreen();
  });

  test("keeps its notices and read marks through an offline restart", async () => {
    const phone = await openWith(older, newer);
    await press(/Walking day/);
    await screen.findByText("Please join us.");
    await happen(() => phone.online.set(false));

    await restartApp(phone);
    await press("Notices, 1 unread");

    expect(await listedRows()).toEqual(["Walking day, Tue, Mar 9, 2027", "Unread, New benches, Fri, Mar 5, 2027"]);
  });

  test("says that it is offline, and not that it is empty, before anything has been fetched", async () => {
    const phone = createTestPhone();
    phone.online.set(false);
    await openApp(phone);

    await press("Notices");

    expect(await screen.findByText("Offline – try again later")).toBeOnTheScreen();
    expect(screen.queryByText("No notices yet")).not.toBeOnTheScreen();
  });
});

describe("a notice", () => {
  test("shows markup as text", async () => {
    await openWith(aNotice({ bodyEn: "<b>Free</b> {{entry}}" }));

    await press(/Walking day/);

    expect(await screen.findByText("<b>Free</b> {{entry}}")).toBeOnTheScreen();
  });

  test("draws a curly apostrophe as the plain one, which leaves no gap", async () => {
    await openWith(aNotice({ bodyEn: "The city’s walk" }));

    await press(/Walking day/);

    expect(await screen.findByText("The city's walk")).toBeOnTheScreen();
  });

  test.each([
    ["in its text", "https://example.com/walk", "link"],
    ["from the row below it", /^Open the web page/, "button"],
  ])("opens a web link %s", async (_where, name, role) => {
    const phone = await openWith(aNotice({ bodyEn: "Book at https://example.com/walk." }));
    await press(/Walking day/);

    await press(name, role);
    await happen();

    expect(phone.system.opened.get()).toEqual(["https://example.com/walk"]);
  });
});

describe("Settings", () => {
  test("warns that notifications can be late when the city does not push", async () => {
    await openWith();

    await press("Settings");

    expect(await screen.findByLabelText(/^City notices, On, .*hours late/)).toBeOnTheScreen();
  });

  test("promises prompt notifications when the city pushes to this phone", async () => {
    const phone = createTestPhone();
    phone.server.hasPushGateway.set(true);
    phone.push.address.set({ token: "t1", platform: "ios" });
    await openApp(phone);

    await press("Settings");

    expect(await screen.findByLabelText(/^City notices, On, .*as soon as/)).toBeOnTheScreen();
  });

  test("leads to the phone's settings when notifications were refused", async () => {
    const phone = createTestPhone();
    phone.permissions.notifications.set("denied");
    await openApp(phone);
    await press("Settings");

    await press("Turn notifications on");
    await happen();

    expect(phone.system.opened.get()).toEqual(["settings"]);
  });

  test("stops the background check and clears notifications when the walker deletes their data", async () => {
    const phone = await openWith(newer);
    await happen(() => phone.push.deliver(announcementOf(newer, "en")));
    expect(phone.backgroundCheck.isStarted.get()).toBe(true);

    for (const button of ["Settings", "Delete my data", "Delete everything"]) await press(button);
    await screen.findByRole("button", { name: "I understand" });
    await happen();

    expect(phone.backgroundCheck.isStarted.get()).toBe(false);
    expect(phone.push.shown.get()).toEqual([]);
  });
});
