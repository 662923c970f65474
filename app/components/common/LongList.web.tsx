import { range } from "@tillhouse/core/collections";
import { useEffect, useRef, useState, type CSSProperties, type ReactElement } from "react";
import type { LongListProps } from "./LongList";

const ROWS_A_BLOCK = 20;
/** For rows that have not been drawn yet. */
const LIKELY_ROW_HEIGHT = 62;

const SCROLLER: CSSProperties = { flex: "1 1 0", overflow: "hidden auto" };
// Positioned, so that the browser keeps what it has painted of a row that did not change.
const CELL: CSSProperties = {
  position: "relative",
  display: "flex",
  flexDirection: "column",
  minWidth: 0,
};

/** Some rows while they are near the view, and otherwise a gap as tall as they last were. */
function Block<Item>({
  items,
  keyOf,
  draw,
  columns = 1,
  first,
}: LongListProps<Item> & { first: boolean }): ReactElement {
  const block = useRef<HTMLDivElement>(null);
  const likelyHeight = Math.ceil(items.length / columns) * LIKELY_ROW_HEIGHT;
  const [gap, setGap] = useState(first ? null : likelyHeight);
  useEffect(() => {
    if (!block.current) return;
    const observer = new IntersectionObserver(
      (sightings) => {
        for (const { isIntersecting, boundingClientRect } of sightings) {
          setGap(isIntersecting ? null : boundingClientRect.height);
        }
      },
      { root: block.current.parentElement, rootMargin: "50% 0px" },
    );
    observer.observe(block.current);
    return () => observer.disconnect();
  }, []);

  if (gap !== null) return <div ref={block} style={{ height: gap }} />;
  return (
    <div ref={block} style={{ display: "grid", gridTemplateColumns: `repeat(${columns}, 1fr)` }}>
      {items.map((item) => (
        <div key={keyOf(item)} style={CELL}>
          {draw(item)}
        </div>
      ))}
    </div>
  );
}

/**
 * FlashList would add to the first load, and FlatList stops short of the end once rows have moved,
 * because a browser tells it only of changes in size.
 */
export function LongList<Item>({ items, ...list }: LongListProps<Item>): ReactElement {
  const size = ROWS_A_BLOCK * (list.columns ?? 1);
  return (
    <div style={SCROLLER}>
      {range(Math.ceil(items.length / size)).map((index) => (
        <Block
          key={index}
          {...list}
          items={items.slice(index * size, (index + 1) * size)}
          first={index === 0}
        />
      ))}
    </div>
  );
}
