import { StyleSheet } from "react-native";

export const styles = StyleSheet.create({ circle: { height: 160 } });
