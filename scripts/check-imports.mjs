// Holds the boundaries that ARCHITECTURE.md describes. Tests and their harnesses may import anything.
import { alg, Graph } from "@dagrejs/graphlib";
import { cruise, format } from "dependency-cruiser";
import { root } from "./run.mjs";

const FEATURE = /^(?:server|mobile)\/src\/features\/[^/]+(?=\/)/;
const APP_COMPONENT = "^mobile/src/features/[^/]+/components/";
const VALUES_ONLY = { dependencyTypesNot: ["type-only"] };

const forbidden = [
  { name: "every-import-is-found", from: {}, to: { couldNotResolve: true, path: "^(\\.|@/)" } },
  {
    name: "use-a-server-feature-through-its-index",
    from: { path: "^server/src/(features/[^/]+/|(?!features/[^/]+/).+)" },
    to: { path: "^server/src/features/[^/]+/", pathNot: ["^server/src/$1", "^server/src/features/[^/]+/index\\.ts$"] },
  },
  {
    name: "infrastructure-knows-no-feature",
    from: { path: "^(server/src/infrastructure|mobile/src/(components|hooks|services))/" },
    to: { path: "/src/features/" },
  },
  {
    name: "screens-fetch-through-hooks-and-services",
    from: { path: "^mobile/src/features/[^/]+/screens/" },
    to: { path: ["^mobile/src/services/api/(client|http)\\.ts$", "node_modules/axios/"] },
  },
  {
    name: "components-neither-navigate-nor-act",
    from: { path: APP_COMPONENT },
    to: {
      path: [
        "^mobile/src/navigation/",
        "^mobile/src/hooks/use(Action|Submit|ServerEvent|PagedQuery)\\.ts$",
        "node_modules/(@react-navigation|@tanstack)/",
      ],
      ...VALUES_ONLY,
    },
  },
].map((rule) => ({ ...rule, severity: "error" }));

process.chdir(root);
const { output: result } = await cruise(
  ["contract/src", "server/src", "mobile/src"],
  {
    validate: true,
    ruleSet: { forbidden },
    tsPreCompilationDeps: true,
    doNotFollow: "node_modules",
    exclude: "\\.test\\.tsx?$",
  },
  { alias: { "@": `${root}mobile/src` } },
);
const { output: report, exitCode } = await format(result, { outputType: "err" });

/** Each line names features that import one another, and then one import for each step between them. */
function featureCycles() {
  const graph = new Graph();
  for (const { source, dependencies } of result.modules) {
    for (const { resolved } of dependencies) {
      const [from, to] = [source, resolved].map((path) => FEATURE.exec(path)?.[0]);
      if (from && to && from !== to) graph.setEdge(from, to, `${source} → ${resolved}`);
    }
  }
  return alg.findCycles(graph).map((features) => {
    const within = graph.filterNodes((feature) => features.includes(feature));
    return ["Features in a cycle:", ...within.edges().map((edge) => `  ${within.edge(edge)}`)].join("\n");
  });
}

/** A component may use a hook or a service only if no request lies behind it. A picture's own download is none. */
function fetchingComponents() {
  const importers = new Graph();
  for (const { source, dependencies } of result.modules.filter(({ source }) =>
    source.startsWith("mobile/src/features/"),
  )) {
    for (const { resolved, dependencyTypes } of dependencies)
      if (!dependencyTypes.includes("type-only")) importers.setEdge(resolved, source);
  }
  const fetching = alg.preorder(importers, ["mobile/src/services/api/client.ts"]);
  const isComponent = (path) => new RegExp(APP_COMPONENT).test(path);
  return fetching
    .filter((path) => !isComponent(path))
    .flatMap((path) =>
      importers
        .successors(path)
        .filter(isComponent)
        .map((user) => `A component fetches: ${user} → ${path}`),
    );
}

const faults = [...featureCycles(), ...fetchingComponents()];
console.log([...faults, report].join("\n"));
process.exitCode = exitCode || faults.length > 0 ? 1 : 0;
