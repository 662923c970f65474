import type { GuestVenue } from "@tillhouse/core/guest/types";
import type { ComponentType } from "react";
import { BookingStatusPage } from "./booking/BookingStatusPage";
import { BookPage } from "./booking/BookPage";
import { MenuPage } from "./menu/MenuPage";
import { OrderStatusPage } from "./order/OrderStatusPage";

export interface GuestPageProps {
  venue: GuestVenue;
  /** The last part of the address, or empty. */
  code: string;
}

/** By the part of the address that follows the venue. */
export const PAGES: Record<string, ComponentType<GuestPageProps>> = {
  "": MenuPage,
  table: MenuPage,
  order: OrderStatusPage,
  book: BookPage,
  booking: BookingStatusPage,
};
