import type { Allergen } from "@tillhouse/core/menu/allergens";
import { createLiveStore } from "@/hooks/createLiveStore";

interface MenuView {
  pageId: string | null;
  search: string;
  /** The allergen filter. */
  avoided: readonly Allergen[];
  /** The product whose information is open. */
  infoId: string | null;
}

export const useMenuView = createLiveStore<MenuView>({
  pageId: null,
  search: "",
  avoided: [],
  infoId: null,
});

export const showPage = (pageId: string): void => useMenuView.setState({ pageId, search: "" });

export const setSearch = (search: string): void => useMenuView.setState({ search });

export const showInfo = (infoId: string | null): void => useMenuView.setState({ infoId });
