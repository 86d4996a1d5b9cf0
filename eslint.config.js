import js from "@eslint/js";
import { defineConfig, globalIgnores } from "eslint/config";
import reactHooks from "eslint-plugin-react-hooks";
import globals from "globals";
import typescript from "typescript-eslint";

const TESTS = ["**/*.test.{ts,tsx}", "**/testing/**"];

function forbidImports(files, ...patterns) {
  return { files, ignores: TESTS, rules: { "no-restricted-imports": ["error", { patterns }] } };
}

const infrastructureOnly = { group: ["**/features/**"], message: "Infrastructure knows nothing of features." };
const noApiClient = { group: ["**/services/api/client", "axios"], message: "Go through a hook and a feature service." };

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
  forbidImports(["server/src/infrastructure/**"], infrastructureOnly),
  forbidImports(["server/src/features/*/*.ts"], {
    regex: "^\\.\\./[^./]+/",
    message: "Use another feature through its index.",
  }),
  { files: ["mobile/**/*.{ts,tsx}"], extends: [reactHooks.configs.flat.recommended] },
  {
    files: ["mobile/**/*.{ts,tsx}"],
    rules: { "@typescript-eslint/consistent-type-definitions": ["error", "type"] },
  },
  { files: ["mobile/**/*.js"], rules: { "@typescript-eslint/no-require-imports": "off" } },
  forbidImports(["mobile/src/services/**", "mobile/src/components/**"], infrastructureOnly),
  forbidImports(["mobile/src/features/*/{screens,components}/**"], noApiClient),
);
