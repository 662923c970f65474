import type { Customer } from "@tillhouse/core/loyalty/types";
import { api } from "./client";

export const readCustomer = (id: string): Promise<Customer> => api.get(`/customers/${id}`);

/** `text` is a phone number, however it is typed, or the code on their card. */
export const findCustomer = (text: string): Promise<Customer> =>
  api.post("/customers/lookup", { text });

export const addCustomer = (phone: string, name: string): Promise<Customer> =>
  api.post("/customers/lookup", { text: phone, add: true, name: name || undefined });
