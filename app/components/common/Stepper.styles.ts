import { StyleSheet } from "react-native";

export const styles = StyleSheet.create({ count: { minWidth: 36 } });
