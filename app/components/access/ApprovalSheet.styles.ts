import { StyleSheet } from "react-native";

export const styles = StyleSheet.create({ keys: { height: 248 } });
