import { StyleSheet } from "react-native";

export const styles = StyleSheet.create({ office: { flex: 1, flexDirection: "row" } });
