import { expect, test } from "../support/scripted-notices.ts";

const TITLE = "Harbour sunset walk this weekend";

for (const control of ["Send a notice", "Close the app and send one", "Let the background check find one"]) {
  test(`after "${control}", a tap on the banner opens the notice and marks it read`, async ({ app }) => {
    await app.onboard();
    await expect(app.phone.getByRole("heading", { name: "Notices" })).toBeVisible();
    await app.control(control);
    await expect(app.phone.getByRole("button", { name: /^Notification: / })).toHaveCount(1);

    await app.press(`Notification: ${TITLE}`);

    await expect(app.phone.getByRole("heading", { name: TITLE })).toBeVisible();
    await app.press("Back");
    await expect(app.phone.getByRole("button", { name: new RegExp(`^${TITLE}`) })).toBeVisible();
  });
}

test("a tap on a notice that was withdrawn meanwhile says so", async ({ app }) => {
  await app.onboard();
  await app.control("Close the app and send one");
  await expect(app.text(TITLE)).toBeVisible();
  await Promise.all([app.phone.page().waitForResponse("**/dev/notices"), app.control("Withdraw the sent notices")]);

  await app.press(`Notification: ${TITLE}`);

  await expect(app.text("This notice has been withdrawn")).toBeVisible();
});
