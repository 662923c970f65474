const { mkdir, readFile, writeFile } = require("node:fs/promises");
const path = require("node:path");
const subsetFont = require("subset-font");
const glyphs = require("./theme/glyphs.json");

const FULL_FONT =
  require.resolve("@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf");
const CUT_FONT = path.join(__dirname, "generated", "glyphs.woff2");

/** Writes the web's icon font: only the Ionicons listed in theme/glyphs.json. */
async function cutIconFont() {
  const characters = String.fromCodePoint(...Object.values(glyphs));
  const font = await subsetFont(await readFile(FULL_FONT), characters, { targetFormat: "woff2" });
  await mkdir(path.dirname(CUT_FONT), { recursive: true });
  await writeFile(CUT_FONT, font);
}

module.exports = { cutIconFont };
