import { CONTENT_BODY_MAX_LENGTH, CONTENT_KINDS, HOUR_MS, ROUTE_MAX_POINTS } from "@machiayumi/contract";
import { AT_ONCE } from "@machiayumi/contract/admin/content";
import { describe, expect, it } from "vitest";
import { setUpBackend } from "../../test/backend.ts";
import { addContent, addImage } from "../../test/content.ts";
import { auditLines } from "../../test/editors.ts";
import { newPhone } from "../../test/walkers.ts";
import { setUpEditor } from "./editing.ts";

const backend = setUpBackend();
const editor = setUpEditor(backend);

const onPhones = async (kind) => (await newPhone(backend).get("/content")).json()[kind];
const inHours = (hours) => new Date(backend.clock.now() + hours * HOUR_MS).toISOString();

it.each(CONTENT_KINDS)("sends published %s to phones", async (kind) => {
  await addContent(backend, "spots", { id: "s1" });
  const { item } = await editor.publish(kind, { id: "new", imageUrl: await addImage(backend) });
  expect(await onPhones(kind)).toContainEqual(item);
});

it("keeps a draft from phones", async () => {
  expect((await editor.saveUnpublished("spots")).status).toBe("draft");
  expect(await onPhones("spots")).toEqual([]);
});

it("takes a withdrawn item from phones", async () => {
  await editor.publish("spots");
  expect((await editor.saveUnpublished("spots", {}, 1)).status).toBe("withdrawn");
  expect(await onPhones("spots")).toEqual([]);
});

it("names the field that the contract refuses", async () => {
  const { errors } = await editor.publish("campaigns", { startsAt: "2027-04-02", endsAt: "2027-04-01" });
  expect(errors).toEqual([{ path: "item.endsAt", message: "ends_before_start" }]);
});

it("accepts only one of two changes to the same version", async () => {
  await editor.publish("spots");
  const replies = await Promise.all(["本庁", "支所"].map((name) => editor.publish("spots", { name }, 1)));
  expect(replies.map(({ code, version }) => code ?? version).toSorted()).toEqual([2, "edit_conflict"]);
});

it("records each step of an item's life, and no save that changed nothing", async () => {
  await editor.saveUnpublished("spots", { name: "灯台" });
  await editor.publish("spots", { name: "灯台" }, 1);
  await editor.publish("spots", { name: "岬の灯台" }, 2);
  await editor.publish("spots", { name: "岬の灯台" }, 3);
  await editor.saveUnpublished("spots", { name: "岬の灯台" }, 3);
  expect(await auditLines(backend)).toEqual([
    { editorName: editor.name, action: "content_drafted", subject: "灯台" },
    { editorName: editor.name, action: "content_published", subject: "灯台" },
    { editorName: editor.name, action: "content_updated", subject: "岬の灯台" },
    { editorName: editor.name, action: "content_withdrawn", subject: "岬の灯台" },
  ]);
});

describe("a route", () => {
  it("gets its length and minutes from its line", async () => {
    const { item } = await editor.publish("routes", { lengthM: 5, estMinutes: 999 });
    expect(item).toMatchObject({ lengthM: 1001, estMinutes: 15 });
  });

  it("fits in a request at the contract's limits", async () => {
    const polyline = Array(ROUTE_MAX_POINTS).fill([33 + 1 / 300, 130 + 1 / 3]);
    const text = "道".repeat(CONTENT_BODY_MAX_LENGTH);
    expect((await editor.publish("routes", { polyline, description: text, descriptionEn: text })).version).toBe(1);
  });
});

describe("a notice", () => {
  it("is dated when it is published, not when it was drafted", async () => {
    const { item } = await editor.saveUnpublished("notices", { publishedAt: AT_ONCE });
    backend.clock.advance(HOUR_MS);
    expect((await editor.publish("notices", item, 1)).item.publishedAt).toBe(inHours(0));
  });

  it("keeps its date through a correction", async () => {
    const { item } = await editor.publish("notices", { publishedAt: AT_ONCE });
    backend.clock.advance(HOUR_MS);
    expect((await editor.publish("notices", { ...item, body: "訂正" }, 1)).item.publishedAt).toBe(inHours(-1));
  });

  it("reaches phones at its scheduled time", async () => {
    expect((await editor.publish("notices", { publishedAt: inHours(1) })).status).toBe("scheduled");
    expect(await onPhones("notices")).toEqual([]);
    backend.clock.advance(HOUR_MS);
    expect(await onPhones("notices")).toHaveLength(1);
  });

  it("goes out now when its schedule is moved into the past", async () => {
    await editor.publish("notices", { publishedAt: inHours(24) });
    expect((await editor.publish("notices", { publishedAt: inHours(-24) }, 1)).item.publishedAt).toBe(inHours(0));
  });
});

describe("deleting", () => {
  it("removes a draft", async () => {
    await editor.saveUnpublished("notices");
    await editor.delete("/content/notices/n1?version=1");
    expect((await editor.get("/content/notices/n1")).statusCode).toBe(404);
  });

  it("spares a draft that has changed since it was opened", async () => {
    await editor.saveUnpublished("notices");
    await editor.saveUnpublished("notices", { body: "追記" }, 1);
    expect((await editor.delete("/content/notices/n1?version=1")).json().code).toBe("edit_conflict");
  });

  it("spares what has been published", async () => {
    await editor.publish("notices");
    expect((await editor.delete("/content/notices/n1?version=1")).json().code).toBe("not_a_draft");
  });
});
