// Renders the bitmaps that are committed. After editing one of their SVG sources, run `node dev/brand/render.ts`.
import path from "node:path";
import sharp from "sharp";

const SOURCES = import.meta.dirname;
const ASSETS = path.join(SOURCES, "../../app/src/assets/brand");
const CAMERA = path.join(SOURCES, "../stand-ins/camera");
const SCENES = ["welcome", "nickname", "health", "motion", "notices", "footprints", "stop-to-look"];
const CRISP_WEBP = { quality: 88, smartSubsample: true };

const drawing = (name: string, width: number) => sharp(path.join(SOURCES, `${name}.svg`)).resize(width);
const asset = (file: string) => path.join(ASSETS, file);

await Promise.all([
  // The App Store refuses an icon that has an alpha channel.
  drawing("icon", 1024).removeAlpha().toFile(asset("icon.png")),
  drawing("adaptive-foreground", 1024).toFile(asset("adaptive-foreground.png")),
  drawing("adaptive-monochrome", 1024).toFile(asset("adaptive-monochrome.png")),
  drawing("notification", 96).toFile(asset("notification.png")),
  drawing("logo", 1024).toFile(asset("splash.png")),
  drawing("logo", 192).toFile(asset("logo.png")),
  ...SCENES.map((name) =>
    drawing(name, 1080)
      .webp(CRISP_WEBP)
      .toFile(asset(`${name}.webp`)),
  ),
  sharp(path.join(CAMERA, "street.svg")).webp(CRISP_WEBP).toFile(path.join(CAMERA, "street.webp")),
]);
