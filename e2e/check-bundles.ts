// Run after `npm run build`: checks what went into the phone bundles.
import assert from "node:assert/strict";
import { globSync, readFileSync, statSync } from "node:fs";
import path from "node:path";

const LIMIT_BYTES = 6_000_000;
const NEVER_SHIPPED = /^\W*(dev|e2e|bench|app\/src\/test)\/|__tests__|node_modules\/(react-dom|maplibre-gl)\//;
const ALL_OF_PAPER = /react-native-paper\/(src|lib\/module)\/index\./;

for (const platform of ["ios", "android"]) {
  const [bundle] = globSync(path.join(import.meta.dirname, `../app/dist/_expo/static/js/${platform}/*.hbc`));
  assert(bundle, `There is no ${platform} bundle. Run npm run build first.`);

  const { size } = statSync(bundle);
  const { sources } = JSON.parse(readFileSync(`${bundle}.map`, "utf8")) as { sources: string[] };
  assert(
    sources.some((source) => /^\W*app\/src\/app\.tsx$/.test(source)),
    "The source map's paths have a new form.",
  );
  assert.deepEqual(
    sources.filter((source) => NEVER_SHIPPED.test(source)),
    [],
  );
  assert(
    !sources.some((source) => ALL_OF_PAPER.test(source)),
    "All of Paper was bundled. Import only names that its Babel plugin knows: see react-native-paper/lib/mappings.json.",
  );
  assert(size < LIMIT_BYTES, `The ${platform} bundle has ${size} bytes of bytecode, over the limit of ${LIMIT_BYTES}.`);
  console.log(`${platform}: ${(size / 1e6).toFixed(2)} MB of bytecode from ${sources.length} modules`);
}
