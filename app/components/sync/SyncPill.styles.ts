import { StyleSheet } from "react-native";
import { centred } from "@/theme/mixins";
import { TARGET } from "@/theme/tokens";

export const styles = StyleSheet.create({
  target: { ...centred, minHeight: TARGET, minWidth: TARGET },
  pill: { alignSelf: "center", paddingHorizontal: 7 },
});
