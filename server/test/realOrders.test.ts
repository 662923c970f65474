import { existsSync, readFileSync } from "node:fs";
import { groupBy } from "@tillhouse/core/collections";
import { businessDate, instantAt } from "@tillhouse/core/time/venueTime";
import Papa from "papaparse";
import { expect, test } from "vitest";
import { useServer } from "./support/server";

const server = useServer();
const folder = new URL("../../../shared/data/", import.meta.url);
const read = (path: string) => readFileSync(new URL(path, folder));

function instantOf(written: string) {
  const [day, month, year, time] = written.split(/[/ ]/);
  return instantAt(`${year}-${month}-${day}`, time!, "Europe/London");
}

test("a real takeaway's week, replayed, adds up to the penny", async ({ skip }) => {
  skip(!existsSync(folder), "The real orders are not on this machine.");
  const venue = await server.signUp();
  await venue.send("POST", "/products/import", read("menus/uk-takeaway-prices.csv"), {
    "content-type": "text/csv",
  });
  const { items } = await venue.get("/products?limit=1000");
  const products = new Map(items.map((product) => [product.name.toLowerCase(), product]));

  const { data } = Papa.parse<Record<string, string>>(
    read("sales/uk-takeaway-orders.csv").toString(),
    { header: true, skipEmptyLines: true },
  );
  const inJuly = data.filter((row) => row["Order Date"]!.includes("/07/2019"));
  for (const rows of groupBy(inJuly, (row) => row["Order Number"]).values()) {
    const createdAt = instantOf(rows[0]["Order Date"]!);
    if (businessDate(createdAt, venue.signedIn.venue) < "2019-07-21") continue;
    const lines = rows.map((row) => ({
      productId: products.get(row["Item Name"]!.toLowerCase()).id,
      qty: Number(row.Quantity),
    }));
    const replayed = { offline: true, createdAt };
    const order = await venue.post("/orders", { channel: "till", lines, ...replayed });
    await venue.post("/payments", {
      orderId: order.id,
      method: "cash",
      amount: order.total,
      ...replayed,
    });
  }

  expect(await venue.get("/reports/sales?from=2019-07-22&to=2019-07-28")).toMatchObject({
    billCount: 108,
    grossSales: 361_310,
    vat: 60_222,
    byMethod: { cash: 361_310 },
  });
  expect(await venue.get("/reports/sales?from=2019-07-26&to=2019-07-26")).toMatchObject({
    billCount: 31,
    grossSales: 96_170,
    vat: 16_027,
  });
});
