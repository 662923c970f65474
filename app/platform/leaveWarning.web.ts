const ask = (event: BeforeUnloadEvent): void => event.preventDefault();

export function warnBeforeLeaving(warn: boolean): void {
  if (warn) window.addEventListener("beforeunload", ask);
  else window.removeEventListener("beforeunload", ask);
}
