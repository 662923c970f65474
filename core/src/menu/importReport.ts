import type { Pence } from "../money/rounding";
import type { AllergenRecord } from "./allergens";

/** What a column of a menu file can hold. Only a name and a price are needed. */
export const IMPORT_FIELD_NAMES = {
  name: "Name",
  price: "Price",
  category: "Category",
  variation: "Variation",
  cost: "Cost",
  vatRate: "VAT rate",
  allergens: "Allergens",
  modifier: "Is a modifier",
  archived: "Is archived",
} as const;

export type ImportField = keyof typeof IMPORT_FIELD_NAMES;
export const IMPORT_FIELDS = Object.keys(IMPORT_FIELD_NAMES) as ImportField[];

/** Each field's column, counted from 1; 0 where the file has none. */
export type ImportColumns = Record<ImportField, number>;

/** Rows are numbered as a spreadsheet shows them. */
export interface RowNote {
  row: number;
  message: string;
}

export interface ImportedProduct {
  row: number;
  outcome: "created" | "updated" | "unchanged";
  name: string;
  category: string;
  price: Pence;
  /** The price on the menu before the import. */
  oldPrice: Pence | null;
  openPrice: boolean;
  costPrice: Pence | null;
  vatRate: number;
  allergens: AllergenRecord;
}

export interface ImportReport {
  created: number;
  updated: number;
  unchanged: number;
  /** Rows that were not imported, and that someone must put right. */
  problems: RowNote[];
  /** Rows that were rightly left out: repeats, modifiers, archived items, totals. */
  skipped: RowNote[];
  headings: string[];
  columns: ImportColumns;
  /** The first few products as they will stand, those that change an existing one first. */
  sample: ImportedProduct[];
}
