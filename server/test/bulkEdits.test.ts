import { expect, test } from "vitest";
import { useServer } from "./support/server";

const server = useServer();

test("a bulk price change is saved whole or not at all", async () => {
  const venue = await server.signUp();
  const products = [await venue.addProduct(590), await venue.addProduct(49)];
  const prices = () =>
    Promise.all(products.map(async ({ id }) => (await venue.get(`/products/${id}`)).price));
  const statusOf = async (body: object) =>
    (await venue.send("POST", "/products/bulk-price", { products, ...body })).status;
  const stranger = await (await server.signUp()).addProduct(100);

  expect(await statusOf({ amount: -50 })).toBe(422);
  expect(await statusOf({ amount: 10, percent: 5 })).toBe(422);
  expect(await statusOf({ percent: 5, products: [...products, stranger] })).toBe(422);
  expect(await prices()).toEqual([590, 49]);

  expect(await statusOf({ percent: 5, products: [...products, ...products] })).toBe(200);
  expect(await statusOf({ percent: 5 })).toBe(409);
  expect(await prices()).toEqual([620, 51]);
});

test("reordering moves only the records named, even where their places tie", async () => {
  const venue = await server.signUp();
  const [a, b, c] = [
    await venue.addProduct(1, { sort: 5 }),
    await venue.addProduct(2, { sort: 5 }),
    await venue.addProduct(3, { sort: 9 }),
  ];
  const { items } = await venue.put("/products/order", { ids: [b.id, a.id] });
  expect(items).toMatchObject([
    { id: b.id, sort: 5 },
    { id: a.id, sort: 6 },
  ]);
  expect(await venue.get(`/products/${c.id}`)).toEqual(c);
  expect((await venue.send("PUT", "/products/order", { ids: [a.id, a.id] })).status).toBe(422);
});
