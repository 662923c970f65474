import ionicons from "@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json";
import { expect, it } from "vitest";
import glyphs from "../theme/glyphs.json";

it("lists each glyph under its Ionicons code point, so that web and phone draw the same", () => {
  expect(ionicons).toMatchObject(glyphs);
});
