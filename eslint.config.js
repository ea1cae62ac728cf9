const { defineConfig } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const i18next = require("eslint-plugin-i18next");

/** `target` imports nothing from the folders in `from`. */
const boundary = (target, from) => ({
  target: `./src/${target}`,
  from: from.map((folder) => `./src/${folder}`),
});

const UI = ["components", "device", "navigation", "screens", "theme"];
const MISSING_IN_HERMES = ["toSorted", "groupBy", "formatToParts"];

module.exports = defineConfig([
  { ignores: ["**/dist/", "**/.expo/", ".output/", "android/", "ios/"] },
  expoConfig,
  {
    rules: {
      "import/order": [
        "error",
        {
          groups: [["builtin", "external"]],
          alphabetize: { order: "asc", caseInsensitive: true },
          "newlines-between": "always",
        },
      ],
    },
  },
  {
    files: ["**/*.config.js"],
    languageOptions: { globals: { __dirname: "readonly" } },
  },
  {
    files: ["{src,dev}/**/*.{ts,tsx}", "index.ts", "app.config.ts"],
    rules: {
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/consistent-type-imports": "error",
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      // Code that React Compiler skips would render again on every keystroke.
      "react-hooks/todo": "error",
    },
  },
  {
    files: ["src/**/*.{ts,tsx}"],
    plugins: { i18next },
    rules: {
      "import/no-restricted-paths": [
        "error",
        {
          zones: [
            { target: "./src", from: ["./dev", "./tests", "./scripts"] },
            boundary("pricing", [...UI, "i18n", "storage", "store"]),
            boundary("model", [...UI, "i18n", "storage", "store"]),
            boundary("storage", [...UI, "store"]),
            boundary("store", UI),
            boundary("components", ["navigation", "screens", "storage", "store"]),
            { ...boundary("screens", ["pricing/exact.ts"]), message: "Screens do no arithmetic." },
          ],
        },
      ],
      "no-restricted-properties": [
        "error",
        ...MISSING_IN_HERMES.map((property) => ({ property, message: "Hermes lacks it." })),
      ],
      "no-restricted-syntax": [
        "error",
        { selector: "Property[key.name='signDisplay']", message: "Hermes lacks it on iOS." },
      ],
      "no-restricted-globals": ["error", "fetch", "XMLHttpRequest", "WebSocket"],
      "i18next/no-literal-string": [
        "error",
        {
          mode: "jsx-only",
          "jsx-attributes": {
            include: [
              "label",
              "aria-label",
              "title",
              "subtitle",
              "text",
              "hint",
              "detail",
              "prompt",
              "placeholder",
            ],
          },
          words: { exclude: ["[^A-Za-z]+"] },
        },
      ],
    },
  },
  {
    files: ["src/{pricing,model,storage}/**"],
    rules: {
      "no-restricted-imports": ["error", { patterns: ["react", "react-*", "expo", "expo-*"] }],
    },
  },
]);
