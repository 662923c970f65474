import type { Role } from "@tillhouse/core/venue/types";

export const ROLE_NAMES: Record<Role, string> = {
  owner: "Owner",
  manager: "Manager",
  staff: "Staff",
  kitchen: "Kitchen",
};

export const ROLE_DUTIES: Record<Role, string> = {
  owner: "All that a manager does, and owners, devices, terminals, printers and links.",
  manager: "Sells, approves voids and refunds, closes the day and runs the back office.",
  staff: "Sells, runs tabs and takes bookings.",
  kitchen: "Sees the kitchen’s tickets.",
};
