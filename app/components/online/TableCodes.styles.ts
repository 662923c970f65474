import { StyleSheet } from "react-native";
import { radius } from "@/theme/tokens";

const SIZE = 150;

export const styles = StyleSheet.create({
  code: { width: SIZE },
  image: { width: SIZE, height: SIZE, borderRadius: radius.control },
});
