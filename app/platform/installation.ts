export interface Installation {
  /** Whether this is the start, when nothing can be under way. */
  onNewVersion(switchOver: () => void, atStart: boolean): void;
}

/** A phone has the app already, and its store updates it. */
export async function installApp(_installation: Installation): Promise<void> {}
