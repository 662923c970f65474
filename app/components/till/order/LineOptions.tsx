import type { RungLine } from "@tillhouse/core/bills/types";
import { sumBy } from "@tillhouse/core/collections";
import { whyUnsuitable } from "@tillhouse/core/drafts/allergenFilter";
import { isChosen, promptFor, toggleChoice, upsellsOf } from "@tillhouse/core/drafts/prompts";
import { groupsOf } from "@tillhouse/core/menu/ringLine";
import type { ReactElement } from "react";
import { ActionButton } from "@/components/common/ActionButton";
import { useCopy } from "@/sync/copy";
import { useMenuView } from "../menu/menuView";
import { OptionButton } from "../prompts/OptionButton";
import { askOptions, changeLine } from "../ringing/editLines";
import { ringProduct } from "../ringing/ring";
import { useSelection } from "../ringing/selection";

const MOST_BUTTONS = 10;

/**
 * The selected line's other choices (half, double, a mixer) and any upsells that no prompt has
 * offered, so that declining them costs no tap. They are buttons, for the caller to lay out.
 */
export function LineOptions({ line }: { line: RungLine }): ReactElement | null {
  const products = useCopy((copy) => copy.product);
  const allGroups = useCopy((copy) => copy.modifierGroup);
  const avoided = useMenuView((view) => view.avoided);
  const justOne = useSelection((selection) => selection.justOne);
  const product = products[line.productId ?? ""];
  if (!product) return null;

  const groups = groupsOf({ modifierGroup: (id) => allGroups[id] }, product);
  const prompt = promptFor(groups).kind;
  const areInline =
    prompt === "none" &&
    groups.every(({ min }) => min <= 1) &&
    sumBy(groups, ({ options }) => options.length) <= MOST_BUTTONS;
  const upsells = prompt === "full" ? [] : upsellsOf({ product: (id) => products[id] }, product);

  return (
    <>
      {areInline ? (
        groups.flatMap((group) =>
          group.options.map((option) => (
            <OptionButton
              key={`${group.id} ${option.name}`}
              option={option}
              avoided={avoided}
              grow
              selected={isChosen(group, line.modifiers, option.name)}
              onPress={() =>
                changeLine({ modifiers: toggleChoice(group, line.modifiers, option.name) })
              }
            />
          )),
        )
      ) : (
        <ActionButton label="Options" icon="options-outline" grow onPress={askOptions} />
      )}
      {groups.length > 0 && line.qty > 1 && (
        <ActionButton
          label={justOne ? `Just 1 of ${line.qty}` : `All ${line.qty}`}
          aria-label={justOne ? `Changing just 1 of ${line.qty}` : `Changing all ${line.qty}`}
          icon="swap-horizontal-outline"
          weight="plain"
          onPress={() => useSelection.setState({ justOne: !justOne })}
        />
      )}
      {upsells.map((upsell) => {
        const unsuitable = whyUnsuitable(upsell.allergens, [], avoided);
        return (
          <ActionButton
            key={upsell.id}
            label={unsuitable ? `${upsell.name} (${unsuitable.toLowerCase()})` : upsell.name}
            aria-label={`Add ${upsell.name}${unsuitable ? `: ${unsuitable}` : ""}`}
            icon="add"
            tone={unsuitable ? "danger" : "accent"}
            grow
            onPress={() => ringProduct(upsell)}
          />
        );
      })}
    </>
  );
}
