import type { ReactElement } from "react";
import type { PagedQuery } from "@/hooks/usePagedQuery";
import { Button } from "@/components/ui/Button";
import { Loaded } from "./Loaded";

type Props<Item> = { query: PagedQuery<Item>; empty: ReactElement; children: (item: Item) => ReactElement };

/** A short list inside a scrolling page. `children` gives each item its key. */
export function PagedList<Item>({ query, empty, children }: Props<Item>): ReactElement {
  return (
    <>
      <Loaded query={query}>{(items) => (items.length > 0 ? items.map(children) : empty)}</Loaded>
      <ShowMore query={query} />
    </>
  );
}

export function ShowMore<Item>({ query }: { query: PagedQuery<Item> }): ReactElement | null {
  if (!query.hasNextPage) return null;
  return <Button kind="outline" label="Show more" busy={query.isFetching} onPress={() => query.fetchNextPage()} />;
}
