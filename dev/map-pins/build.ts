// Renders the map's pins, which are committed. After changing an icon or a colour, run `node dev/map-pins/build.ts`.
import { mkdir } from "node:fs/promises";
import path from "node:path";
import { SPOT_CATEGORIES } from "@machiayumi/contract";
import * as materialIcons from "@mdi/js";
import sharp from "sharp";
import { LIGHT_COLORS } from "../../app/src/constants/colors.ts";
import { CATEGORY_ICONS } from "../../app/src/constants/icons.ts";
import { CUSTOM_SPOT_ICONS, PIN_SIZE } from "../../app/src/constants/pins.ts";

const OUTPUT = path.join(import.meta.dirname, "../../app/src/assets/map/pins");
const SCALES = { "": 1, "@2x": 2, "@3x": 3 };
const ICON_SIZE = 21;
const RADIUS = PIN_SIZE / 2;

const PINS = [
  ...SPOT_CATEGORIES.map((name) => ({ name, icon: CATEGORY_ICONS[name], color: LIGHT_COLORS[name] })),
  ...Object.entries(CUSTOM_SPOT_ICONS).map(([name, icon]) => ({ name, icon, color: LIGHT_COLORS.mySpot })),
];

const OUTLINES = new Map<string, unknown>(Object.entries(materialIcons));

/** "office-building" is exported as `mdiOfficeBuilding`, on a grid of 24. */
function outlineOf(icon: string): string {
  const outline = OUTLINES.get(`mdi-${icon}`.replace(/-./g, (pair) => pair.charAt(1).toUpperCase()));
  if (typeof outline !== "string") throw new Error(`There is no icon named ${icon}.`);
  return outline;
}

await mkdir(OUTPUT, { recursive: true });
for (const { name, icon, color } of PINS) {
  const drawing = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${-RADIUS} ${-RADIUS} ${PIN_SIZE} ${PIN_SIZE}">
    <circle r="${RADIUS - 0.5}" cy="0.5" opacity="0.25" />
    <circle r="${RADIUS - 2.5}" fill="${color}" stroke="#FFFFFF" stroke-width="2.5" />
    <path d="${outlineOf(icon)}" fill="#FFFFFF" transform="scale(${ICON_SIZE / 24}) translate(-12 -12)" />
  </svg>`;
  const fileName = name.replace(/[A-Z]/g, (capital) => `-${capital.toLowerCase()}`);
  for (const [suffix, scale] of Object.entries(SCALES)) {
    await sharp(Buffer.from(drawing))
      .resize(PIN_SIZE * scale)
      .toFile(path.join(OUTPUT, `${fileName}${suffix}.png`));
  }
}
