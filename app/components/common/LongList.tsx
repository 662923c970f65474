import { FlashList } from "@shopify/flash-list";
import type { ReactElement } from "react";

export interface LongListProps<Item> {
  items: readonly Item[];
  keyOf: (item: Item) => string;
  /** Tells rows of different shapes apart, so that a phone reuses like for like. */
  kindOf?: (item: Item) => string;
  draw: (item: Item) => ReactElement;
  columns?: number;
}

/** Fills its parent, and draws only the rows near those in view. */
export function LongList<Item>({
  items,
  keyOf,
  kindOf,
  draw,
  columns = 1,
}: LongListProps<Item>): ReactElement {
  return (
    <FlashList
      key={columns}
      data={items}
      numColumns={columns}
      keyExtractor={keyOf}
      getItemType={kindOf}
      maintainVisibleContentPosition={{ disabled: true }}
      renderItem={({ item }) => draw(item)}
    />
  );
}
