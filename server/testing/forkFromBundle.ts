import { vi } from "vitest";

// `forkEntry` starts the entries that lie beside it, so the bundled one starts bundles.
vi.mock("../src/infrastructure/paths", () => import(/* @vite-ignore */ `${process.env.TEST_ENTRIES}/paths.js`));
