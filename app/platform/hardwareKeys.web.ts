function belongsToControl({ key, target }: KeyboardEvent): boolean {
  if (!(target instanceof Element)) return false;
  if (target.matches("input, textarea, select")) return true;
  return (key === "Enter" || key === " ") && target.matches("[tabindex='0']");
}

export function listenForKeys(handler: (key: string) => boolean): () => void {
  const listener = (event: KeyboardEvent): void => {
    if (event.ctrlKey || event.metaKey || event.altKey || belongsToControl(event)) return;
    if (!handler(event.key)) return;
    event.preventDefault();
    // Otherwise a later Enter would press whichever button was last tapped.
    if (event.target instanceof HTMLButtonElement) event.target.blur();
  };
  document.addEventListener("keydown", listener);
  return () => document.removeEventListener("keydown", listener);
}
