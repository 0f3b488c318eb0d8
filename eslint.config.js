const expo = require("eslint-config-expo/flat");
const { defineConfig } = require("eslint/config");

const tests = ["**/*.test.*", "src/test/**"];
const deviceLibraries = {
  group: ["expo", "expo-*", "expo/*", "!expo-status-bar", "@react-native-async-storage/*"],
  message: "Reach the device through src/platform."
};
const userInterface = {
  group: ["react", "react-native", "react-native-*", "@react-navigation/*", "zustand"],
  message: "Services hold no React.",
  allowTypeImports: true
};
const wholePackages = [
  { name: "date-fns", message: "Import one function, such as date-fns/addDays: Metro bundles all it sees." },
  { name: "@expo/vector-icons", message: "Use components/Icon." },
  { name: "react-native", importNames: ["Alert"], message: "Alert does nothing in a browser: use hooks/feedback." }
];

function layer(files, above, libraries = []) {
  const upward = {
    regex: `^(\\.\\./)+(${above.join("|")})/`,
    message: "Imports point one way: see docs/architecture.md."
  };
  return {
    files,
    ignores: tests,
    rules: { "no-restricted-imports": ["error", { paths: wholePackages, patterns: [upward, ...libraries] }] }
  };
}

const message = "Hermes, the phones' JavaScript engine, lacks this.";
const missingOn = (object, properties) => properties.map((property) => ({ object, property, message }));

module.exports = defineConfig([
  { ignores: ["dist", "generated", "public/generated", "android", "ios", ".expo", "test-results"] },
  expo,
  {
    files: ["**/*.ts", "**/*.tsx"],
    rules: {
      "@typescript-eslint/consistent-type-definitions": ["error", "type"],
      "@typescript-eslint/no-explicit-any": "error",
      // TypeScript checks these, and much faster.
      "import/namespace": "off",
      "import/no-unresolved": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off"
    }
  },
  { files: ["*.js", "plugins/**", "scripts/**"], languageOptions: { globals: { __dirname: "readonly" } } },
  {
    files: ["**/*.phone.test.*", "src/test/phone/**"],
    rules: { "@typescript-eslint/no-require-imports": "off" }
  },
  layer(["src/screens/**", "src/navigation/**"], ["test"], [deviceLibraries]),
  layer(["src/components/**"], ["screens", "test"], [deviceLibraries]),
  layer(["src/hooks/**"], ["screens", "components", "test"], [deviceLibraries]),
  layer(["src/platform/**"], ["screens", "components", "hooks", "navigation", "test"]),
  layer(
    ["src/services/**", "src/types/**", "src/theme/**"],
    ["screens", "components", "hooks", "navigation", "platform", "test"],
    [deviceLibraries, userInterface]
  ),
  {
    files: ["src/**"],
    ignores: [...tests, "**/*.web.*"],
    rules: {
      "no-restricted-globals": [
        "error",
        ...[
          "crypto",
          "WebAssembly",
          "FinalizationRegistry",
          "CompressionStream",
          "DecompressionStream",
          "Temporal"
        ].map((name) => ({ name, message })),
        { name: "setImmediate", message: "It does not yield to drawing on phones: use services/pacing." }
      ],
      "no-restricted-properties": [
        "error",
        ...["toSorted", "formatToParts"].map((property) => ({ property, message })),
        ...missingOn("Object", ["groupBy"]),
        ...missingOn("Map", ["groupBy"]),
        ...missingOn("Uint8Array", ["fromBase64"]),
        ...missingOn("Intl", [
          ...["PluralRules", "RelativeTimeFormat", "ListFormat", "DisplayNames"],
          ...["Segmenter", "Locale", "supportedValuesOf"]
        ])
      ]
    }
  }
]);
