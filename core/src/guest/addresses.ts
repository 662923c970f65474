/** A customer page's address, to put after the venue's own. With no page it is the menu. */
export const guestPath = (venueId: string, page?: string, code?: string): string =>
  ["/guest", venueId, page, code].filter(Boolean).join("/");
