import { shoot, test } from "../support/office-screenshots.ts";

const LIST = [
  "公共施設一覧",
  "番号,名称,緯度,経度,説明",
  "1,中央児童館,33.031,130.441,雨の日も遊べる広場があります。",
  "2,港地区集会所,33.021,130.421,給水と休憩にご利用ください。",
  "3,南部子育て支援センター,33.012,130.438,授乳室があります。",
  "4,山手防災倉庫,130.455,33.036,",
  "5,移動図書館,,,",
  "6,旧第二庁舎,0,0,",
];

const LINES = {
  type: "FeatureCollection",
  features: [
    {
      name: "川沿いの道／Riverside Path",
      coordinates: [
        [130.42, 33.029],
        [130.431, 33.027],
        [130.442, 33.031],
      ],
    },
    {
      name: "山手の坂道／Hillside Path",
      coordinates: [
        [130.447, 33.02],
        [130.452, 33.024],
        [130.458, 33.022],
      ],
    },
  ].map(({ name, coordinates }) => ({
    type: "Feature",
    properties: { name },
    geometry: { type: "LineString", coordinates },
  })),
};

test("importing spots", async ({ office }) => {
  const { spots } = office.texts.imports;
  await office.open("/imports/spots");
  await shoot(office, "import-spots", spots.guide.title);
  await office.chooseFile("公共施設一覧.csv", ...LIST);
  await office.page.getByLabel(office.texts.categories.facility).check();
  await shoot(office, "import-spots-preview", spots.summary.description);
  await office.page.getByRole("table").scrollIntoViewIfNeeded();
  await shoot(office, "import-spots-rows", spots.groupNotes.skipped);
  await office.chooseFile("文化財一覧.csv", "名称,住所", "旧税関,港町1-2");
  await office.text(spots.description).scrollIntoViewIfNeeded();
  await shoot(office, "import-spots-no-position", spots.layout.chooseColumn);
});

test("importing a route", async ({ office }) => {
  const { route, refusals } = office.texts.imports;
  await office.open("/imports/route");
  await shoot(office, "import-route", route.guide.title);
  await office.chooseFile("散歩道.geojson", JSON.stringify(LINES));
  await office.page.getByRole("checkbox", { name: "川沿いの道" }).check();
  await shoot(office, "import-route-preview", office.texts.routeFigures.time);
  await office.chooseFile("散歩道.gpx", ...LIST);
  await shoot(office, "import-route-refused", refusals.not_a_route_file);
});
