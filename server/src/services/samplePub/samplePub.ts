import type { Promotion } from "@tillhouse/core/menu/types";
import type { Table } from "@tillhouse/core/venue/types";
import { SAMPLE_DRINKS } from "./drinks";
import { SAMPLE_FOOD } from "./food";

export const SAMPLE_CATEGORIES = [...SAMPLE_DRINKS, ...SAMPLE_FOOD];

type SamplePromotion = Pick<Promotion, "name" | "type" | "value"> &
  Partial<Promotion> & { products: string[] };

export const SAMPLE_PROMOTIONS: SamplePromotion[] = [
  {
    name: "Happy hour",
    type: "happy_hour",
    products: ["Pale Ale", "Best Bitter"],
    value: 20,
    days: [1, 2, 3, 4, 5],
    startTime: "17:00",
    endTime: "19:00",
  },
  {
    name: "Snack deal",
    type: "multibuy",
    products: ["Crisps", "Salted Peanuts", "Pork Scratchings"],
    buyQty: 3,
    value: 400,
  },
];

export const SAMPLE_STAMP_CARD = {
  products: ["Flat White", "Espresso", "Americano", "Cappuccino", "Latte"],
  stampsNeeded: 5,
  reward: "Flat White",
};

export const SAMPLE_TABLES: Pick<Table, "label" | "seats" | "x" | "y">[] = [
  { label: "1", seats: 2, x: 14, y: 13 },
  { label: "2", seats: 5, x: 42, y: 13 },
  { label: "3", seats: 2, x: 70, y: 13 },
  { label: "4", seats: 4, x: 17, y: 35 },
  { label: "5", seats: 4, x: 46, y: 35 },
  { label: "6", seats: 4, x: 75, y: 35 },
  { label: "7", seats: 2, x: 14, y: 57 },
  { label: "8", seats: 2, x: 37, y: 57 },
  { label: "9", seats: 2, x: 60, y: 57 },
  { label: "10", seats: 2, x: 83, y: 57 },
  { label: "11", seats: 6, x: 22, y: 80 },
  { label: "12", seats: 8, x: 69, y: 80 },
];
