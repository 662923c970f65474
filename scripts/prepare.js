// npm runs `prepare` after an install in this repository, and before packing or installing it
// from elsewhere. Only the second needs a build.
import { installIfNeeded, markInstalled, runOrExit } from "./install.js";

const { INIT_CWD = "", npm_command: command = "", npm_config_global: global } = process.env;
const installingHere =
  ["ci", "install"].includes(command) && global !== "true" && INIT_CWD.startsWith(process.cwd());

if (installingHere) {
  markInstalled();
} else {
  installIfNeeded();
  runOrExit("npm run --silent build");
}
