import type { Command } from "@tillhouse/core/commands/types";
import type { Refusal } from "@tillhouse/core/refusal";
import type { ServerClock } from "./clock";
import type { Entry, Outbox } from "./outbox";
import type { Ports } from "./ports";
import { noAnswer } from "./refusals";
import { ignore } from "./tasks";

interface Waiter {
  timer: ReturnType<typeof setTimeout>;
  resolve(): void;
  reject(refusal: Refusal): void;
}

/**
 * Commands that staff are waiting on, which are not yet shown as done. Only the window that made
 * one sends it. If that window dies, cash stands, since it is in the drawer; a card request lapses.
 */
export class Waits {
  private readonly own = new Map<Entry, Waiter>();
  private readonly orphanTimers = new Set<ReturnType<typeof setTimeout>>();

  constructor(
    private readonly ports: Ports,
    private readonly clock: ServerClock,
    private readonly outbox: Outbox,
    private readonly onChange: () => void,
  ) {}

  get commands(): Command[] {
    return [...this.own.keys()].map(({ command }) => command);
  }

  watch(entry: Entry, waitMs: number): Promise<void> {
    return new Promise((resolve, reject) => {
      const timer = setTimeout(() => void this.expire(entry), waitMs);
      this.own.set(entry, { timer, resolve, reject });
    });
  }

  isShown(entry: Entry): boolean {
    if (entry.answer?.refusal) return false;
    return entry.wait ? entry.wait.thenCommit && !this.own.has(entry) : true;
  }

  *sendable(): Generator<Entry> {
    for (const entry of this.outbox.entries) {
      if (entry.answer) continue;
      if (!entry.wait || this.own.has(entry)) yield entry;
      // What follows another window's cash may depend on it.
      else if (entry.wait.thenCommit) return;
    }
  }

  fulfil(entry: Entry): void {
    this.take(entry)?.resolve();
  }

  /** It leaves storage before staff are told no, or a restart would record cash never taken. */
  async refuse(entry: Entry, refusal: Refusal): Promise<void> {
    const waiter = this.take(entry);
    await this.drop(entry);
    waiter?.reject(refusal);
  }

  /** Takes over entries read from storage, once their own window has had time to finish. */
  async adopt(entries: Entry[]): Promise<void> {
    const { slowMs, answerMs } = this.ports.timings;
    for (const entry of entries) {
      if (!entry.wait) continue;
      const leftMs = Math.min(entry.wait.until - this.clock.now(), answerMs) + slowMs;
      if (leftMs <= 0) {
        await this.settleOrphan(entry);
        continue;
      }
      const timer = setTimeout(() => {
        this.orphanTimers.delete(timer);
        void this.settleOrphan(entry).then(this.onChange);
      }, leftMs);
      this.orphanTimers.add(timer);
    }
  }

  /** Stored cash will stand when the venue is next opened, so its caller is told that it is done. */
  stop(): void {
    for (const timer of this.orphanTimers) clearTimeout(timer);
    for (const entry of this.own.keys()) {
      const waiter = this.take(entry);
      if (entry.answer || entry.wait?.thenCommit) waiter?.resolve();
      else waiter?.reject(noAnswer());
    }
  }

  private async expire(entry: Entry): Promise<void> {
    if (!entry.answer && !entry.wait?.thenCommit) return this.refuse(entry, noAnswer());
    const waiter = this.take(entry);
    commit(entry);
    this.onChange();
    waiter?.resolve();
    // The stored entry would stand anyway; this only spares other windows the wait.
    if (!entry.answer) await this.ports.storage.write([this.outbox.saving(entry)]).catch(ignore);
  }

  private async settleOrphan(entry: Entry): Promise<void> {
    const stillStored = await this.outbox.isStored(entry).catch(() => true);
    if (!stillStored) this.outbox.release(entry);
    else if (entry.wait?.thenCommit) commit(entry);
    else await this.drop(entry);
  }

  private async drop(entry: Entry): Promise<void> {
    this.outbox.release(entry);
    await this.ports.storage.write([this.outbox.deleting(entry)]).catch(ignore);
  }

  private take(entry: Entry): Waiter | undefined {
    const waiter = this.own.get(entry);
    clearTimeout(waiter?.timer);
    this.own.delete(entry);
    return waiter;
  }
}

function commit(entry: Entry): void {
  entry.command = { ...entry.command, committed: true, offline: true };
  entry.wait = undefined;
}
