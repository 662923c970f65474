import { logFailure } from "../log";
import type { ChangeSet } from "../store/changes";

export interface VenueNews {
  changes: ChangeSet;
  sessionsChanged: boolean;
}

type Listener = (news: VenueNews) => void;

/** Tells this server's listeners about each commit to their venue. */
export class EventHub {
  private readonly listeners = new Map<string, Set<Listener>>();

  /** Returns how to stop. */
  listen(venueId: string, listener: Listener): () => void {
    const listeners = this.listeners.get(venueId) ?? new Set();
    this.listeners.set(venueId, listeners.add(listener));
    return () => {
      if (listeners.delete(listener) && listeners.size === 0) this.listeners.delete(venueId);
    };
  }

  hasListeners(venueId: string): boolean {
    return this.listeners.has(venueId);
  }

  publish(venueId: string, news: VenueNews): void {
    for (const listener of this.listeners.get(venueId) ?? []) {
      try {
        listener(news);
      } catch (error) {
        logFailure("Passing on a change", error);
      }
    }
  }
}
