import js from "@eslint/js";
import vitest from "@vitest/eslint-plugin";
import boundaries from "eslint-plugin-boundaries";
import jest from "eslint-plugin-jest";
import reactHooks from "eslint-plugin-react-hooks";
import { defineConfig, globalIgnores } from "eslint/config";
import globals from "globals";
import tseslint from "typescript-eslint";

const TESTS = ["**/__tests__/**", "**/*.{test,spec}.{ts,tsx}"];

// What each folder of app/src may import. docs/architecture.md explains the layers.
const BASE_LAYERS = ["utils", "constants", "i18n", "assets"];
const APP_LAYERS = {
  navigation: ["screens", "components", "hooks", "atoms", ...BASE_LAYERS],
  screens: ["components", "hooks", "atoms", "domain", ...BASE_LAYERS],
  components: ["hooks", "atoms", "domain", "services", ...BASE_LAYERS],
  hooks: ["atoms", "domain", "storage", "api", "services", ...BASE_LAYERS],
  atoms: ["domain", ...BASE_LAYERS],
  domain: ["storage", "api", "services", ...BASE_LAYERS],
  storage: ["services", "utils", "constants"],
  api: ["services", "utils", "constants"],
  services: BASE_LAYERS,
  utils: ["constants"],
  constants: [],
  i18n: [],
  assets: [],
  test: [],
};

const neverShipped = {
  regex: "^@machiayumi/(dev|e2e|bench)|/(dev|test|__tests__)/",
  message: "Shipping code never imports dev/ or test code.",
};
const phoneAdapters = {
  regex: "^@/services/[^/]+/",
  message: "Import the service's interface. Only the entry points import an adapter.",
};
const react = { regex: "^(react|react-native|expo)($|[-/])", message: "These layers run without React or a phone." };

function importDirection(workspace, { folders, policies }) {
  return {
    files: [`${workspace}/src/**/*.{ts,tsx}`],
    ignores: [...TESTS, "**/src/test/**"],
    plugins: { boundaries },
    settings: {
      "import/resolver": { typescript: { project: `${import.meta.dirname}/${workspace}/tsconfig.json` } },
      "boundaries/root-path": import.meta.dirname,
      "boundaries/legacy-templates": false,
      "boundaries/elements": Object.entries(folders).map(([type, folder]) => ({
        type,
        pattern: `${workspace}/src/${folder}`,
        partialMatch: false,
      })),
    },
    rules: { "boundaries/dependencies": ["error", { default: "disallow", policies }] },
  };
}

export default defineConfig(
  globalIgnores(["**/dist/", "**/.expo/", "app/ios/", "app/android/", "e2e/output/"]),
  js.configs.recommended,
  { languageOptions: { globals: globals.node }, rules: { eqeqeq: "error" } },
  { files: ["**/*.{ts,tsx}"], extends: [tseslint.configs.recommended] },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: [...TESTS, "vitest.config.ts"],
    extends: [tseslint.configs.strictTypeChecked],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname } },
    rules: {
      "@typescript-eslint/consistent-type-imports": "error",
      "@typescript-eslint/no-confusing-void-expression": ["error", { ignoreArrowShorthand: true }],
      "@typescript-eslint/restrict-template-expressions": ["error", { allowNumber: true }],
      "@typescript-eslint/switch-exhaustiveness-check": ["error", { considerDefaultExhaustiveForUnions: true }],
      "@typescript-eslint/no-empty-object-type": ["error", { allowInterfaces: "with-single-extends" }],
      // An async function with no await is how a promise-returning interface is met.
      "@typescript-eslint/require-await": "off",
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    rules: { "@typescript-eslint/no-unused-vars": ["error", { argsIgnorePattern: "^_", ignoreRestSiblings: true }] },
  },
  { files: ["{app,web,dev}/**/*.{ts,tsx}"], ignores: TESTS, extends: [reactHooks.configs.flat.recommended] },
  {
    files: ["{app,backend,contract,web}/**/*.{ts,tsx}"],
    ignores: [...TESTS, "**/src/test/**"],
    rules: { "no-restricted-imports": ["error", { patterns: [neverShipped] }] },
  },
  importDirection("app", {
    folders: Object.fromEntries(Object.keys(APP_LAYERS).map((layer) => [layer, layer])),
    policies: [
      ...Object.entries(APP_LAYERS)
        .filter(([, types]) => types.length > 0)
        .map(([type, types]) => ({ from: { element: { type } }, allow: { to: { element: { types } } } })),
      {
        from: { element: { types: ["screens", "components", "atoms"] } },
        allow: { to: { element: { types: ["storage", "services"] } }, dependency: { kind: "type" } },
      },
    ],
  }),
  // In the back office, features build on the shared folders and never on each other.
  importDirection("web", {
    folders: { app: "app", feature: "features/*", shared: "*" },
    policies: [
      { allow: { to: { element: { type: "shared" } } } },
      { from: { element: { type: "app" } }, allow: { to: { element: { type: "feature" } } } },
    ],
  }),
  {
    files: ["app/src/**/*.{ts,tsx}"],
    ignores: [...TESTS, "app/src/test/**"],
    rules: {
      "no-restricted-imports": ["error", { patterns: [neverShipped, phoneAdapters] }],
      "no-restricted-globals": ["error", "fetch", "window", "document"],
      "no-restricted-syntax": [
        "error",
        {
          selector:
            "JSXOpeningElement[name.name='Pressable']:not(:has(> JSXAttribute[name.name=/^(role|accessible)$/]))",
          message: "Give the control a role, or use Touchable.",
        },
      ],
    },
  },
  {
    files: ["app/src/{domain,storage,api}/**/*.ts"],
    ignores: TESTS,
    rules: { "no-restricted-imports": ["error", { patterns: [neverShipped, phoneAdapters, react] }] },
  },
  {
    files: TESTS,
    rules: {
      "no-restricted-syntax": [
        "error",
        {
          selector: "ExpressionStatement > CallExpression[callee.object.name='fc'][callee.property.name='assert']",
          message: "Await fc.assert, or a false property cannot fail its test.",
        },
      ],
    },
  },
  {
    files: ["app/**/__tests__/**", "app/jest.setup.js"],
    extends: [jest.configs["flat/recommended"]],
  },
  {
    files: ["{backend,contract,web,dev,e2e}/**/__tests__/**"],
    extends: [vitest.configs.recommended],
  },
);
