import {
  IMPORT_FIELD_NAMES,
  IMPORT_FIELDS,
  type ImportColumns,
  type ImportField,
} from "@tillhouse/core/menu/importReport";

/** Headings as tills export them and people type them, the surest first. */
const HEADINGS: Record<ImportField, RegExp[]> = {
  name: [
    /^(menu )?(item|product|dish|drink) ?name$/,
    /^(name|nom|nombre|nome|naam)$/,
    /^((menu )?items?|products?|dish(es)?|drinks?|title|article|artikel|produit|produkt|producto)$/,
    /^((item|product) )?description$/,
  ],
  price: [
    /^(price|prices|preis|prix|precio|prezzo|prijs)$/,
    /^(base|default|product|item|menu|unit|sell|selling|retail|gross) ?price\b(?!.* (ex|excl|excluding|net)\b)/,
    /^(sales? )?price\b(?!.* (ex|excl|excluding|net)\b)/,
  ],
  category: [
    /^((item|product|menu) )?(category|categories|kategorie|categorie|categoria)( name)?$/,
    /^((reporting|sales) category|(menu |product )?(group|section)|department)$/,
  ],
  variation: [/^(variation|variant)( name)?$/, /^(size|option 1 value|option value 1)$/],
  cost: [/^((default )?unit |item )?cost( ?price)?( ex(cl)? vat)?$/, /^purchase (cost|price)$/],
  vatRate: [/^(vat|tax) ?(rate|percent|percentage)$/, /^(vat|tax|mwst|tva|iva|btw)$/],
  allergens: [/^(allergens?|allergies|allergene|allerg(y|en) info(rmation)?)$/],
  modifier: [/^(is )?modifier$/],
  archived: [/^(is )?archived$/],
};

/** "Unit_Price (£)" and "unitPrice" are both "unit price". */
export const headingWords = (heading: string): string =>
  heading
    .slice(0, 100)
    .replace(/([a-z])([A-Z])/g, "$1 $2")
    .normalize("NFD")
    .replace(/\p{M}/gu, "")
    .toLowerCase()
    .replace(/[^a-z0-9]+/g, " ")
    .replace(/\b(gbp|eur|usd)\b/, "")
    .trim();

/** For each field, the columns that fit it equally well. Empty columns come last. */
export function candidateColumns(
  headings: string[],
  isFilled: (column: number) => boolean = () => true,
): Record<ImportField, number[]> {
  const words = headings.map(headingWords);
  const candidatesFor = (field: ImportField): number[] => {
    const ranks = HEADINGS[field].map((pattern) =>
      words.flatMap((heading, index) => (pattern.test(heading) ? [index + 1] : [])),
    );
    const filled = ranks.map((columns) => columns.filter(isFilled));
    return (
      [...filled, ...ranks.map((columns) => columns.slice(0, 1))].find(
        (columns) => columns.length > 0,
      ) ?? []
    );
  };
  return Object.fromEntries(IMPORT_FIELDS.map((field) => [field, candidatesFor(field)])) as Record<
    ImportField,
    number[]
  >;
}

export interface ColumnChoice {
  columns: ImportColumns;
  /** Why the file cannot be read until someone chooses a column. */
  doubt?: { field: ImportField; why: string };
}

/** The columns that were chosen, and for the other fields those that the headings point to. */
export function chooseColumns(
  headings: string[],
  isFilled: (column: number) => boolean,
  chosen: Partial<ImportColumns>,
): ColumnChoice {
  const candidates = candidateColumns(headings, isFilled);
  const taken = new Set(Object.values(chosen));
  const choice: ColumnChoice = { columns: {} as ImportColumns };
  for (const field of IMPORT_FIELDS) {
    const given = chosen[field];
    const [column = 0, rival] =
      given === undefined ? candidates[field].filter((each) => !taken.has(each)) : [given];
    const label = `the “${IMPORT_FIELD_NAMES[field]}” column`;
    let why: string | undefined;
    if (rival)
      why = `Both “${headings[column - 1]}” and “${headings[rival - 1]}” could be ${label}. Choose one.`;
    else if (column > headings.length)
      why = `The file has no column ${column}. Choose ${label} again.`;
    else if (!column && (field === "name" || field === "price"))
      why = `No heading says which is ${label}. Choose it, or head it “${IMPORT_FIELD_NAMES[field]}” in the file.`;
    choice.columns[field] = why ? 0 : column;
    if (why) choice.doubt ??= { field, why };
  }
  return choice;
}
