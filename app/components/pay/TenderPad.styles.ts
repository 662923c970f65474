import { StyleSheet } from "react-native";
import { space } from "@/theme/tokens";

export const styles = StyleSheet.create({ figures: { paddingHorizontal: space.xs } });
