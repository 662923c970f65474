import { firstProblem } from "@tillhouse/core/drafts/prompts";
import { groupsFor, productsById } from "@tillhouse/core/guest/basket";
import type { GuestMenu, GuestProduct } from "@tillhouse/core/guest/types";
import { defaultChoices } from "@tillhouse/core/menu/modifiers";
import { present } from "@/components/common/layers";
import {
  ModifierPrompt,
  type Offered,
  type PromptAnswer,
} from "@/components/modifiers/ModifierPrompt";
import type { Basket } from "../basket/useBasket";

/** Adds one to the basket, asking first for its options and what goes with it. */
export async function chooseProduct(
  menu: GuestMenu,
  product: GuestProduct,
  basket: Basket,
): Promise<void> {
  const offer = (each: GuestProduct): Offered<GuestProduct> => ({
    product: each,
    groups: groupsFor(menu, each),
    offers: each.offers,
  });
  const products = productsById(menu);
  const offered = offer(product);
  const upsells = product.upsellProductIds
    .flatMap((id) => products.get(id) ?? [])
    .map(offer)
    .filter((each) => !each.product.soldOut)
    .filter(({ groups }) => !firstProblem(groups, defaultChoices(groups)));

  const answer: PromptAnswer<GuestProduct> | null =
    offered.groups.length + upsells.length === 0
      ? { modifiers: [], upsells: [] }
      : await present((done) => <ModifierPrompt {...offered} upsells={upsells} onDone={done} />);
  if (!answer) return;
  const modifiers = answer.modifiers.map(({ groupId, name }) => ({ groupId, name }));
  basket.add({ productId: product.id, qty: 1, modifiers, note: "" });
  for (const each of answer.upsells) {
    const usual = defaultChoices(groupsFor(menu, each));
    basket.add({ productId: each.id, qty: 1, modifiers: usual, note: "" });
  }
}
