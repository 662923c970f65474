import { markup } from "../receipts/html";
import { tableName } from "../venue/tables";
import type { TableCode } from "./types";

/** A page of cards to cut out, six to a sheet of A4. */
export function tableSheet(venueName: string, codes: readonly TableCode[]): string {
  const cards = codes.map(
    ({ label, image }) => markup`<section><p>${venueName}</p><h2>${tableName(label)}</h2>
<img src="${image}" alt=""><p>Scan to order and pay</p></section>`,
  );
  return markup`<!doctype html><html lang="en-GB"><head><meta charset="utf-8">
<title>Table codes</title><style>
@page { margin: 10mm }
body { margin: 0; font: 12pt system-ui, sans-serif; color: #000; background: #fff }
section { display: inline-block; box-sizing: border-box; width: 50%; padding: 5mm;
  vertical-align: top; text-align: center; overflow-wrap: anywhere; break-inside: avoid;
  border: 1px dashed #bbb }
h2, p { margin: 0 } h2 { font-size: 22pt } img { width: 50mm; height: 50mm }
</style></head><body>${cards}</body></html>`.markup;
}
