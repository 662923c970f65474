import { sumBy } from "@tillhouse/core/collections";
import { useRef, useState, type ReactElement } from "react";
import { ScrollView, View } from "react-native";
import { Chip } from "@/components/common/Chip";
import { ChipRow } from "@/components/common/ChipRow";
import { GlyphButton } from "@/components/common/GlyphButton";
import { Sheet } from "@/components/common/Sheet";
import { styles } from "./CategoryTabs.styles";
import { showPage, useMenuView } from "./menuView";
import { useMenuPages, useOpenPage } from "./useMenuPages";

const roughWidth = ({ name }: { name: string }): number => Math.min(228, 42 + name.length * 8);

/** Every category at once where `lines` rows hold them; otherwise a scrolling row and an index. */
export function CategoryTabs({ width, lines }: { width: number; lines: number }): ReactElement {
  const pages = useMenuPages();
  const page = useOpenPage(pages);
  const isSearching = useMenuView((view) => view.search.trim() !== "");
  const [isIndexOpen, setIndexOpen] = useState(false);
  const scroller = useRef<ScrollView>(null);
  const offsets = useRef(new Map<string, number>());
  const fits = sumBy(pages, roughWidth) <= (width - 64) * lines;

  const chips = (
    <View role="group" aria-label="Categories" style={[styles.chips, fits && styles.wrapped]}>
      {pages.map(({ id, name }) => (
        <Chip
          key={id}
          label={name}
          selected={!isSearching && id === page?.id}
          onPress={() => showPage(id)}
          onLayout={({ nativeEvent }) => offsets.current.set(id, nativeEvent.layout.x)}
          style={styles.chip}
        />
      ))}
    </View>
  );
  if (fits) return <View style={styles.bar}>{chips}</View>;

  const jumpTo = (id: string): void => {
    showPage(id);
    setIndexOpen(false);
    scroller.current?.scrollTo({ x: (offsets.current.get(id) ?? 0) - 48, animated: false });
  };
  return (
    <View style={styles.bar}>
      <ScrollView
        ref={scroller}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
      >
        {chips}
      </ScrollView>
      <GlyphButton
        icon="apps-outline"
        label="All categories"
        onPress={() => setIndexOpen(true)}
        style={styles.all}
      />
      {isIndexOpen && (
        <Sheet title="All categories" wide onClose={() => setIndexOpen(false)}>
          <ChipRow
            wrap
            label="Categories"
            options={pages.map(({ id, name }) => ({ value: id, label: name }))}
            value={page?.id}
            onChange={jumpTo}
          />
        </Sheet>
      )}
    </View>
  );
}
