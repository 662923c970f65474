import type { ReactElement } from "react";
import { FlatList, View } from "react-native";
import type { LongListProps } from "./LongList";

/** FlashList would add to the first load, and lays a browser's page out to measure every change. */
export function LongList<Item>({
  items,
  keyOf,
  draw,
  columns = 1,
}: LongListProps<Item>): ReactElement {
  return (
    <FlatList
      key={columns}
      data={items}
      numColumns={columns}
      keyExtractor={keyOf}
      initialNumToRender={14}
      windowSize={3}
      renderItem={({ item }) =>
        columns === 1 ? (
          draw(item)
        ) : (
          <View style={{ width: `${100 / columns}%` }}>{draw(item)}</View>
        )
      }
    />
  );
}
