import { describe, expect, it } from "vitest";
import { setUpBackend } from "../../test/backend.ts";
import { refusalOf } from "../../test/replies.ts";
import { addWalker, newPhone } from "../../test/walkers.ts";
import { addRally, checkInAt, sendEntry } from "./rally.ts";

const backend = setUpBackend();
const addOpenCampaign = (fields, status) => addRally(backend, { requiredCheckins: [], ...fields }, status);

async function storedFields() {
  const entries = await backend.database.selectFrom("entries").select("fields").execute();
  return entries.map(({ fields }) => fields);
}

describe("POST /campaigns/{id}/entry", () => {
  it("gives a receipt to a walker with the steps and every stamp", async () => {
    await addRally(backend, { requiredSteps: 10_000 });
    const phone = await addWalker(backend, { days: { "2027-03-01": 10_000 } });
    await checkInAt(phone, "s1");
    await checkInAt(phone, "s2");

    const reply = await sendEntry(phone);

    expect(reply.json()).toMatchObject({ entered: true, receipt: expect.stringMatching(/^\d{4}-\d{4}$/) });
  });

  it.each([
    [{ "2027-03-01": 5000, "2027-03-31": 5000 }, undefined],
    [{ "2027-03-01": 5000, "2027-03-31": 4999 }, "conditions_not_met"],
    [{ "2027-02-28": 10_000, "2027-04-01": 10_000 }, "conditions_not_met"],
  ])("counts the steps of %j within March towards 10,000, with the refusal %s", async (days, code) => {
    await addOpenCampaign({ requiredSteps: 10_000 });
    const phone = await addWalker(backend, { days });
    backend.clock.set("2027-04-02T12:00");

    expect((await sendEntry(phone)).json().code).toBe(code);
  });

  it.each([
    ["2027-02-28T23:59", "campaign_not_started"],
    ["2027-04-07T23:59", undefined],
    ["2027-04-08T00:00", "entry_closed"],
  ])("at %s, city time, has the refusal %s", async (time, code) => {
    await addOpenCampaign();
    backend.clock.set(time);

    expect((await sendEntry(newPhone(backend))).json().code).toBe(code);
  });

  it("does not know a campaign that is only a draft", async () => {
    await addOpenCampaign({}, "draft");

    expect(refusalOf(await sendEntry(newPhone(backend)))).toBe("404 unknown_campaign");
  });

  it("refuses an entry without consent", async () => {
    await addOpenCampaign();

    const reply = await newPhone(backend).post("/campaigns/c1/entry", { fields: { name: "花子" }, consent: false });

    expect(refusalOf(reply)).toBe("400 invalid_request");
  });

  it("stores the asked fields in their clean form, and no others", async () => {
    await addOpenCampaign({ entryFormFields: ["postalCode", "best_walk. Why?"] });

    await sendEntry(newPhone(backend), { postalCode: "〒８３６０００１", "best_walk. Why?": " 港 ", name: "花子" });

    expect(await storedFields()).toEqual([{ postalCode: "836-0001", "best_walk. Why?": "港" }]);
  });

  it("names each bad field", async () => {
    await addOpenCampaign({ entryFormFields: ["name", "phone"] });

    expect((await sendEntry(newPhone(backend), { phone: "123" })).json()).toMatchObject({
      code: "invalid_fields",
      errors: [
        { path: "fields.name", message: "required" },
        { path: "fields.phone", message: "bad_phone" },
      ],
    });
  });

  it("gives racing sends one entry and one receipt", async () => {
    await addOpenCampaign();
    const phone = await addWalker(backend);

    const replies = await Promise.all(Array.from({ length: 10 }, () => sendEntry(phone)));

    const stored = await backend.database.selectFrom("entries").select("receipt").execute();
    expect([...new Set(replies.map((reply) => reply.json().receipt))]).toEqual(stored.map(({ receipt }) => receipt));
    expect(stored).toHaveLength(1);
  });

  it("keeps the first details when a repeat brings others", async () => {
    await addOpenCampaign();
    const phone = newPhone(backend);
    await sendEntry(phone, { name: "花子" });

    await sendEntry(phone, { name: "太郎" });

    expect(await storedFields()).toEqual([{ name: "花子" }]);
  });

  it("gives the same receipt to a retry that arrives after the deadline", async () => {
    await addOpenCampaign();
    const phone = newPhone(backend);
    const first = await sendEntry(phone);
    backend.clock.set("2027-04-08T00:00");

    expect((await sendEntry(phone)).json()).toEqual(first.json());
  });
});

describe("an entry's details", () => {
  it("appear in no reply and no log line", async () => {
    await addOpenCampaign({ entryFormFields: ["name", "phone"] });
    const phone = newPhone(backend);

    const replies = [
      await sendEntry(phone, { name: "Hanako", phone: "Hanako's" }),
      await sendEntry(phone, { name: "Hanako", phone: "09012345678" }),
      await phone.get("/device"),
    ];

    expect([...replies.map(({ body }) => body), ...backend.logLines].join()).not.toMatch(/Hanako|09012345678/);
  });

  it("can be erased while the walker keeps the receipt", async () => {
    await addOpenCampaign();
    const phone = newPhone(backend);
    const accepted = (await sendEntry(phone)).json();

    await backend.database.updateTable("entries").set({ fields: null }).execute();

    expect((await phone.get("/device")).json().campaigns).toEqual([accepted]);
  });

  it("go when the walker deletes their data", async () => {
    await addOpenCampaign();
    const phone = newPhone(backend);
    await sendEntry(phone);

    await phone.delete(`/device/${phone.deviceId}`);

    expect(await storedFields()).toEqual([]);
  });
});
