// Renders the map's pins, which are committed. After changing an icon or a colour, run `node dev/map-pins/build.ts`.
import { mkdir, readFile } from "node:fs/promises";
import path from "node:path";
import codePoints from "@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/MaterialCommunityIcons.json" with { type: "json" };
import { SPOT_CATEGORIES } from "@machiayumi/contract";
import { create } from "fontkit";
import sharp from "sharp";
import { LIGHT_COLORS } from "../../app/src/constants/colors.ts";
import { CATEGORY_ICONS } from "../../app/src/constants/icons.ts";
import { CUSTOM_SPOT_ICONS, PIN_SIZE } from "../../app/src/constants/pins.ts";

const FONT_FILE = "@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/MaterialCommunityIcons.ttf";
const OUTPUT = path.join(import.meta.dirname, "../../app/src/assets/map/pins");
const SCALES = { "": 1, "@2x": 2, "@3x": 3 };
const ICON_SIZE = 21;
const RADIUS = PIN_SIZE / 2;

const PINS = [
  ...SPOT_CATEGORIES.map((name) => ({ name, icon: CATEGORY_ICONS[name], color: LIGHT_COLORS[name] })),
  ...Object.entries(CUSTOM_SPOT_ICONS).map(([name, icon]) => ({ name, icon, color: LIGHT_COLORS.mySpot })),
];

const font = create(await readFile(new URL(import.meta.resolve(FONT_FILE))));
if ("fonts" in font) throw new Error(`${FONT_FILE} holds several fonts.`);
const pointsPerUnit = ICON_SIZE / font.unitsPerEm;

await mkdir(OUTPUT, { recursive: true });
for (const { name, icon, color } of PINS) {
  const { path: outline, bbox } = font.glyphForCodePoint(codePoints[icon]);
  const centred = `translate(${-(bbox.minX + bbox.maxX) / 2} ${-(bbox.minY + bbox.maxY) / 2})`;
  const drawing = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${-RADIUS} ${-RADIUS} ${PIN_SIZE} ${PIN_SIZE}">
    <circle r="${RADIUS - 0.5}" cy="0.5" opacity="0.25" />
    <circle r="${RADIUS - 2.5}" fill="${color}" stroke="#FFFFFF" stroke-width="2.5" />
    <path d="${outline.toSVG()}" fill="#FFFFFF" transform="scale(${pointsPerUnit} ${-pointsPerUnit}) ${centred}" />
  </svg>`;
  const fileName = name.replace(/[A-Z]/g, (capital) => `-${capital.toLowerCase()}`);
  for (const [suffix, scale] of Object.entries(SCALES)) {
    await sharp(Buffer.from(drawing))
      .resize(PIN_SIZE * scale)
      .toFile(path.join(OUTPUT, `${fileName}${suffix}.png`));
  }
}
