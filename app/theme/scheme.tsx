import { createContext, use, useEffect, type ReactElement, type ReactNode } from "react";
import { useColorScheme } from "react-native";
import { applySystemScheme } from "./systemScheme";
import { palettes, type Colors, type Scheme } from "./tokens";

export type SchemeChoice = Scheme | "system";

const SchemeContext = createContext<Scheme>("light");

export function SchemeProvider({
  choice = "system",
  children,
}: {
  choice?: SchemeChoice;
  children: ReactNode;
}): ReactElement {
  const system = useColorScheme() === "dark" ? "dark" : "light";
  useEffect(() => applySystemScheme(choice === "system" ? null : choice), [choice]);
  return <SchemeContext value={choice === "system" ? system : choice}>{children}</SchemeContext>;
}

export const useScheme = (): Scheme => use(SchemeContext);

export const useColors = (): Colors => palettes[useScheme()];
