/**
 * react-native-web makes every view a layer of its own, and a browser visits each layer four times
 * in a tap to find what was hit. A view without one is drawn beneath its siblings that have one.
 */
export const unlayered = { position: "static", zIndex: "auto" };
