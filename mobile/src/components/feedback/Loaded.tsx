import type { ReactElement, ReactNode } from "react";
import { Button } from "@/components/ui/Button";
import { Blank } from "./Blank";
import { Waiting } from "./Waiting";

type Fetching<Data> = {
  data: Data | undefined;
  error: Error | null;
  isPaused: boolean;
  isFetching: boolean;
  refetch: () => unknown;
};

/** Why a query has no data yet: it is loading, offline or failed. */
export function NotLoaded({ query }: { query: Fetching<unknown> }): ReactElement {
  if (query.isPaused) {
    return (
      <Blank icon="cloud-offline-outline" title="No connection" text="This will load as soon as you are back online." />
    );
  }
  if (!query.error || query.isFetching) return <Waiting />;
  return (
    <Blank icon="alert-circle-outline" title="Could not load this" text={query.error.message}>
      <Button kind="outline" label="Try again" onPress={() => query.refetch()} />
    </Blank>
  );
}

/** Shows a query's data, cached or fresh, and otherwise why there is none. */
export function Loaded<Data>({
  query,
  children,
}: {
  query: Fetching<Data>;
  children: (data: Data) => ReactNode;
}): ReactNode {
  return query.data === undefined ? <NotLoaded query={query} /> : children(query.data);
}
