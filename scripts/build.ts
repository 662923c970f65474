import { parseArgs } from "node:util";
import { build } from "./build/targets";

const { values, positionals } = parseArgs({
  options: { quick: { type: "boolean" } },
  allowPositionals: true,
});

await build({ quick: values.quick, verbose: process.stdout.isTTY }, positionals);
