import { LIMITS } from "@tillhouse/core/limits";
import {
  IMPORT_FIELD_NAMES,
  type ImportColumns,
  type ImportField,
  type RowNote,
} from "@tillhouse/core/menu/importReport";
import { readAllergens } from "@tillhouse/core/menu/readAllergens";
import type { Product } from "@tillhouse/core/menu/types";
import { formatDecimal } from "@tillhouse/core/money/format";
import {
  decimalMarkOf,
  parseMoney,
  readMoney,
  readNumber,
  type DecimalMark,
  type Reading,
} from "@tillhouse/core/money/parse";
import { headingWords } from "./guessColumns";
import { categoryReader } from "./readCategories";
import type { Sheet, SheetRow } from "./readSheet";

/** Only what the row states: a blank cell changes nothing on a product that exists. */
export type StatedFields = Pick<Product, "openPrice"> &
  Partial<Pick<Product, "price" | "costPrice" | "vatRate" | "allergens">>;

export interface Entry {
  row: number;
  name: string;
  /** Empty where the row gives none. */
  category: string;
  stated: StatedFields;
}

export interface Entries {
  entries: Entry[];
  problems: RowNote[];
  skipped: RowNote[];
}

const YES = /^(y|yes|true|1|x)$/i;
const NO_VALUE = /^(|[-–—]|n\/?a|null)$/i;
const OPEN_PRICE = /^(variable|open|open price)$/i;
const TOTAL = /^(sub ?|grand )?totals?:?$/i;

/** Names match whatever their case, spacing, apostrophes or final full stop. */
export const nameKey = (name: string): string =>
  name
    .normalize("NFKC")
    .toLowerCase()
    .replace(/\.$/, "")
    .replace(/\s+/g, " ")
    .replace(/[‘’]/g, "'");

export const quoted = (cell: string): string =>
  `“${cell.length > 60 ? `${cell.slice(0, 60)}…` : cell}”`;

function readVatRate(cell: string): Reading<number> {
  if (/^(zero([ -]rated)?|exempt)$/i.test(cell)) return { value: 0 };
  const { value } = readNumber(cell.replace(/%$/, ""));
  if (value === undefined || value < 0 || value > 100)
    return { why: "is not a rate from 0 to 100, such as 20" };
  const couldBeFraction = value > 0 && value < 1 && !cell.endsWith("%");
  return couldBeFraction
    ? { why: `could mean ${value}% or ${Number((value * 100).toFixed(4))}%` }
    : { value };
}

function amountReader(
  heading: string,
  mark: DecimalMark | undefined,
): (cell: string) => Reading<number> {
  const inPence = /\b(p|pence|pennies|cents)$/.test(headingWords(heading));
  return (cell) => {
    const amount = readMoney(
      inPence && /^\d+$/.test(cell) ? formatDecimal(Number(cell)) : cell,
      mark,
    );
    return amount.value !== undefined && amount.value < 0 ? { why: "is below zero" } : amount;
  };
}

/** The file's decimal mark, when all the amounts that show one agree. */
function agreedDecimalMark(amounts: string[]): DecimalMark | undefined {
  const marks = new Set(amounts.map(decimalMarkOf).filter(Boolean));
  return marks.size === 1 ? [...marks][0] : undefined;
}

/** A separator typed inside a cell pushes the rest of the row along, where it might still read. */
function spillsOver({ headings, separator }: Sheet, { cells }: SheetRow, price: number): boolean {
  if (cells.slice(headings.length).some(Boolean)) return true;
  const hasSpareCell = cells.length > headings.length || !headings[price];
  return (
    separator === "," && hasSpareCell && /^\D?\d+,\d\d$/.test(`${cells[price - 1]},${cells[price]}`)
  );
}

function withVariation(name: string, variation: string): string {
  const isPlain = ["", "regular", "default", nameKey(name)].includes(nameKey(variation));
  return isPlain ? name : `${name} (${variation})`;
}

/** Each row as a product, or with the reason that it is not one. */
export function readEntries(sheet: Sheet, columns: ImportColumns): Entries {
  const found: Entries = { entries: [], problems: [], skipped: [] };
  const cellOf = ({ cells }: SheetRow, field: ImportField): string =>
    cells[columns[field] - 1] ?? "";
  const columnOf = (field: ImportField): string[] => sheet.rows.map((row) => cellOf(row, field));
  const mark = agreedDecimalMark([...columnOf("price"), ...columnOf("cost")]);
  const headingOf = (field: ImportField): string => sheet.headings[columns[field] - 1] ?? "";
  const readPrice = amountReader(headingOf("price"), mark);
  const readCost = amountReader(headingOf("cost"), mark);
  const readCategory = categoryReader(headingOf("category"), columnOf("category"));

  function reasonToSkip(row: SheetRow): string | undefined {
    const name = cellOf(row, "name");
    if (YES.test(cellOf(row, "modifier"))) return `${quoted(name)} is a modifier, not a product.`;
    if (YES.test(cellOf(row, "archived"))) return `${quoted(name)} is archived.`;
    if (TOTAL.test(name)) return `${quoted(name)} is a sum, not a product.`;
    const repeatsHeadings =
      name && sheet.headings.every((heading, at) => heading === (row.cells[at] ?? ""));
    return repeatsHeadings ? "The headings are repeated here." : undefined;
  }

  function readStated(row: SheetRow, faults: string[]): StatedFields {
    function read<T>(field: ImportField, reader: (cell: string) => Reading<T>): T | undefined {
      const cell = cellOf(row, field);
      if (field !== "price" && NO_VALUE.test(cell)) return undefined;
      const { value, why } = reader(cell);
      if (why)
        faults.push(
          cell ? `${IMPORT_FIELD_NAMES[field]} ${quoted(cell)} ${why}.` : "The price is missing.",
        );
      return value;
    }
    const openPrice = OPEN_PRICE.test(cellOf(row, "price"));
    const price = openPrice ? undefined : read("price", readPrice);
    const costPrice = read("cost", readCost);
    const vatRate = read("vatRate", readVatRate);
    const allergens = read("allergens", readAllergens);
    return {
      openPrice,
      ...(price !== undefined && { price }),
      // Tills export a cost that was never entered as 0.00.
      ...(costPrice ? { costPrice } : {}),
      ...(vatRate !== undefined && { vatRate }),
      ...(allergens && { allergens }),
    };
  }

  let named: SheetRow | undefined;
  for (const row of sheet.rows) {
    if (row.row < sheet.headingRow) {
      const isTitle = !cellOf(row, "name") || parseMoney(cellOf(row, "price")) === null;
      const message = `${quoted(cellOf(row, "name"))} is above the headings. Move it below them.`;
      if (!isTitle) found.problems.push({ row: row.row, message });
      continue;
    }
    // Loyverse names a product only on the row of its first variation.
    const continues =
      !cellOf(row, "name") && cellOf(row, "variation") && named && cellOf(named, "variation");
    named = continues && named ? named : row;
    const skip = reasonToSkip(named);
    if (skip) {
      found.skipped.push({ row: row.row, message: skip });
      continue;
    }

    const product = cellOf(named, "name");
    const name = withVariation(product, cellOf(row, "variation"));
    const category = readCategory(cellOf(row, "category") || cellOf(named, "category"));
    const faults: string[] = product ? [] : ["The name is missing."];
    for (const [label, text] of Object.entries({ name, category })) {
      if (text.length > LIMITS.nameLength)
        faults.push(`The ${label} is over ${LIMITS.nameLength} characters.`);
    }
    const stated = readStated(row, faults);
    if (spillsOver(sheet, row, columns.price)) {
      faults.splice(
        0,
        faults.length,
        `The row ${quoted(row.cells.join(sheet.separator))} has more cells than there are headings. Put quotation marks round a cell that holds “${sheet.separator}”.`,
      );
    }
    if (faults.length === 0) found.entries.push({ row: row.row, name, category, stated });
    else
      found.problems.push({
        row: row.row,
        message: `${product ? `${quoted(name)}: ` : ""}${faults.join(" ")}`,
      });
  }
  return found;
}
