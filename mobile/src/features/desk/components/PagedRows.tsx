import type { ReactElement } from "react";
import { Loaded } from "@/components/feedback/Loaded";
import { ShowMore } from "@/components/feedback/PagedList";
import { Section } from "@/components/ui/Section";
import type { PagedQuery } from "@/hooks/usePagedQuery";

type Props<Item> = {
  query: PagedQuery<Item>;
  /** The one that the screen is about. */
  exceptId?: string;
  empty: ReactElement;
  children: (item: Item) => ReactElement;
};

/** A list of rows, each on a card. */
export function PagedRows<Item extends { id: string }>({
  query,
  exceptId,
  empty,
  children,
}: Props<Item>): ReactElement {
  return (
    <>
      <Loaded query={query}>
        {(all) => {
          const items = all.filter(({ id }) => id !== exceptId);
          if (items.length === 0) return empty;
          return items.map((item) => <Section key={item.id}>{children(item)}</Section>);
        }}
      </Loaded>
      <ShowMore query={query} />
    </>
  );
}
