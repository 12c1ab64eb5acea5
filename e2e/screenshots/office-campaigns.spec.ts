import { holdDraw, READY_TO_DRAW, undoDecisions } from "../support/draws.ts";
import { shoot, test } from "../support/office-screenshots.ts";
import type { Office } from "../support/office.ts";

test.afterEach(({ database }) => undoDecisions(database));

const choose = ({ page }: Office, name: string) => page.getByRole("radio", { name, exact: true }).click();

test("the overview", async ({ office }) => {
  const { days, range, validation } = office.texts.overview;
  await office.open("/");
  await shoot(office, "overview", days.table);
  await choose(office, range.spans[365]);
  await shoot(office, "overview-year", days.table);
  await choose(office, range.spans.custom);
  await office.field(range.from).fill("2020-01-01");
  await office.press(range.show);
  await shoot(office, "overview-too-long", validation.too_many_days);
  await office.field(range.to).fill("2020-01-31");
  await office.press(range.show);
  await shoot(office, "overview-empty", days.empty);
});

test("figures and entries", async ({ office }) => {
  const { figures, entries, draw, states } = office.texts.participation;
  await office.open("/participation");
  await shoot(office, "participation", office.texts.stages.awaitingDraw);
  await office.goTo("/participation/c1");
  await shoot(office, "participation-figures", figures.walkersAtTarget);
  await choose(office, draw.title);
  await shoot(office, "draw-not-yet", draw.opensHint);
  await office.goTo("/participation/c2?view=entries");
  await shoot(office, "entries", states.eligible);
  await office.goTo("/participation/c3?view=entries");
  await shoot(office, "entries-empty", entries.emptyHint);
  await office.goTo(`${READY_TO_DRAW}?view=entries&show=matching`);
  await shoot(office, "entries-matching", states.eligible);
});

test("a draw", async ({ office, database }) => {
  const { draw, states } = office.texts.participation;
  await office.open(`${READY_TO_DRAW}?view=draw`);
  await shoot(office, "draw-form", draw.rules.title);
  await holdDraw(office, "4", "10");
  await database.updateTable("drawPlaces").set({ entryId: null }).where("position", "=", 2).execute();
  await office.page.reload();
  await shoot(office, "draw-result", states.movedUp);
});

test("fair play", async ({ office }) => {
  const { flags, decisions, excluded } = office.texts.fairPlay;
  await office.open("/fair-play");
  await shoot(office, "fair-play", flags.heavy_week.title);
  await office.page.getByRole("button", { name: decisions.exclude.label }).first().click();
  await shoot(office, "fair-play-exclude", decisions.exclude.effect);
  await office.press(office.texts.common.cancel);
  await choose(office, excluded.label);
  await shoot(office, "fair-play-empty", excluded.empty);
});

test("posters", async ({ office }) => {
  const { noStamps, sheet } = office.texts.posters;
  await office.open("/posters");
  await shoot(office, "posters", noStamps);
  await office.goTo("/posters/campaigns/c1");
  await shoot(office, "posters-campaign", sheet.safety);
  await office.goTo("/posters/spots/s1");
  await shoot(office, "posters-spot", sheet.safety);
});
