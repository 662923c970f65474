import { toInstant } from "@tillhouse/core/time/venueTime";
import { billIdOf, type Entry, seqKey } from "./outbox";
import type { DeviceStorage, Write } from "./ports";

const KEEP_MS = 7 * 24 * 3_600_000;

/** The device's own answered commands of the last seven days, to send again after a restore. */
export class History {
  constructor(
    private readonly storage: DeviceStorage,
    private readonly prefix: string,
  ) {}

  /** Kitchen bumps and counts are not kept: sent again, they would overwrite newer ones. */
  saving(entry: Entry): Write[] {
    return billIdOf(entry.command) ? [[this.keyOf(entry), entry]] : [];
  }

  async read(): Promise<Entry[]> {
    const entries = await this.storage.values<Entry>(this.prefix);
    return entries.sort((a, b) => a.seq - b.seq);
  }

  async prune(now: number): Promise<void> {
    const oldest = this.prefix + toInstant(now - KEEP_MS);
    const expired = (await this.storage.keys(this.prefix)).filter((key) => key < oldest);
    if (expired.length > 0) await this.storage.write(expired.map((key) => [key, undefined]));
  }

  private keyOf({ command, seq }: Entry): string {
    return `${this.prefix}${command.at}/${seqKey(seq)}`;
  }
}
