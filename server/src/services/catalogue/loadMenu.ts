import type { Menu } from "@tillhouse/core/menu/ringLine";
import type { VenueReader } from "../../infrastructure/store/VenueReader";
import { MODIFIER_GROUPS, PRODUCTS, PROMOTIONS, venueOf } from "../kinds";

/** As much of the menu as `ringLine` needs for these products. */
export async function loadMenu(records: VenueReader, productIds: Iterable<string>): Promise<Menu> {
  const products = await records.many(PRODUCTS, productIds);
  const groupIds = [...products.values()].flatMap(({ modifierGroupIds }) => modifierGroupIds);
  const groups = await records.many(MODIFIER_GROUPS, groupIds);
  return {
    timezone: (await venueOf(records)).timezone,
    promotions: await records.all(PROMOTIONS),
    product: (id) => products.get(id),
    modifierGroup: (id) => groups.get(id),
  };
}

/** For a sale that has already happened, whose product may have been retired since. */
export const withRetired = (menu: Menu): Menu => ({
  ...menu,
  product(id) {
    const product = menu.product(id);
    return product && { ...product, active: true };
  },
});
