import { expiringPermission, expoPermission } from "../expo-permission";

const answering = (status, canAskAgain = true) => jest.fn(async () => ({ status, canAskAgain }));

test("a request gives the walker's answer", async () => {
  expect(await expoPermission(answering("undetermined"), answering("granted")).request()).toBe("granted");
});

test("what is granted already is not requested again", async () => {
  const prompt = answering("granted");
  await expoPermission(answering("granted"), prompt).request();
  expect(prompt).not.toHaveBeenCalled();
});

describe("a permission that can be given for one time", () => {
  test("is asked for again once it has run out", async () => {
    expect(await expiringPermission(answering("denied"), jest.fn()).check()).toBe("undetermined");
  });

  test("is refused once the walker has said no in this launch", async () => {
    const permission = expiringPermission(answering("denied"), answering("denied"));
    await permission.request();
    expect(await permission.check()).toBe("denied");
  });

  test("is refused when the system has stopped asking", async () => {
    expect(await expiringPermission(answering("denied", false), jest.fn()).check()).toBe("denied");
  });
});
