import js from "@eslint/js";
import { defineConfig, globalIgnores } from "eslint/config";
import reactHooks from "eslint-plugin-react-hooks";
import globals from "globals";
import typescript from "typescript-eslint";

const TESTS = ["**/*.test.{ts,tsx}", "**/testing/**"];

// The boundaries between folders are in scripts/check-imports.mjs.
export default defineConfig(
  globalIgnores(["**/dist/", "**/.expo/", ".data/", ".cache/", "mobile/{ios,android}/"]),
  js.configs.recommended,
  typescript.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: ["error", "always", { null: "ignore" }],
      "@typescript-eslint/no-unused-vars": ["error", { argsIgnorePattern: "^_", ignoreRestSiblings: true }],
    },
  },
  {
    files: ["{contract,server,mobile}/src/**/*.{ts,tsx}"],
    ignores: TESTS,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-floating-promises": "error",
      "@typescript-eslint/no-non-null-assertion": "error",
    },
  },
  { files: ["mobile/**/*.{ts,tsx}"], extends: [reactHooks.configs.flat.recommended] },
  {
    files: ["mobile/**/*.{ts,tsx}"],
    rules: { "@typescript-eslint/consistent-type-definitions": ["error", "type"] },
  },
  { files: ["mobile/**/*.js"], rules: { "@typescript-eslint/no-require-imports": "off" } },
  {
    files: ["mobile/src/**/*.{ts,tsx}"],
    ignores: ["mobile/src/components/ui/Overlay.tsx", ...TESTS],
    rules: {
      "no-restricted-imports": [
        "error",
        {
          patterns: [{ regex: "^\\.\\./(?!.*package\\.json$)", message: "Start at the alias: @/…" }],
          paths: [{ name: "react-native", importNames: ["Modal"], message: "Use Overlay: two modals can freeze iOS." }],
        },
      ],
    },
  },
);
