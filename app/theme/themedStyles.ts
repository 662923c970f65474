import { StyleSheet } from "react-native";
import { useScheme } from "./scheme";
import { palettes, type Colors, type Scheme } from "./tokens";

/** Gives a hook for a style sheet that is built once per scheme, on first use. */
export function themedStyles<T extends StyleSheet.NamedStyles<T>>(
  build: (colors: Colors) => T & StyleSheet.NamedStyles<T>,
): () => T {
  const sheets = new Map<Scheme, T>();
  const sheetFor = (scheme: Scheme): T => {
    const sheet = sheets.get(scheme) ?? StyleSheet.create<T>(build(palettes[scheme]));
    sheets.set(scheme, sheet);
    return sheet;
  };
  return function useStyles(): T {
    return sheetFor(useScheme());
  };
}
