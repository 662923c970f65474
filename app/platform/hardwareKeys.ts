/** React Native reports no hardware keys outside a text field, so phones hear none. */
export function listenForKeys(_handler: (key: string) => boolean): () => void {
  return () => undefined;
}
