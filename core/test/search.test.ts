import { expect, it } from "vitest";
import { searchIn } from "../src/search";

const MENU = ["Crème Brûlée", "Shepherd’s Pie", "Pale Ale", "Ale Pie (large)"];

it.each([
  ["  ", MENU],
  ["creme", ["Crème Brûlée"]],
  ["shepherd's", ["Shepherd’s Pie"]],
  ["PIE ale", ["Ale Pie (large)"]],
  ["(l", ["Ale Pie (large)"]],
  ["stout", []],
])("searching for %j finds %j", (typed, found) => {
  expect(searchIn(MENU, typed, (name) => name)).toEqual(found);
});
