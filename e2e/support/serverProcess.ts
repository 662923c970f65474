import { type ChildProcess, fork } from "node:child_process";
import { once } from "node:events";
import { mkdtempSync, rmSync } from "node:fs";
import { type AddressInfo, createServer } from "node:net";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { setTimeout as pause } from "node:timers/promises";
import { COMMAND_FILE } from "../../scripts/paths";

export const SETUP_CODE = "test-setup-code";

export async function freePort(): Promise<number> {
  const probe = createServer().listen(0, "127.0.0.1");
  await once(probe, "listening");
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), "close");
  return port;
}

export interface ServerOptions {
  /** The script to run: the built `tillhouse` command unless given. */
  file?: string;
  env?: Record<string, string>;
}

/** A real server in a process of its own, on a free loopback port, with an empty data folder. */
export class ServerProcess {
  readonly dataDir = mkdtempSync(join(tmpdir(), "tillhouse-"));
  url = "";
  /** All that it has printed. */
  output = "";
  protected child: ChildProcess | undefined;
  protected readonly env: Record<string, string>;
  private readonly file: string;

  constructor({ file = COMMAND_FILE, env = {} }: ServerOptions = {}) {
    this.file = file;
    this.env = { HOST: "127.0.0.1", DATA_DIR: this.dataDir, SETUP_CODE, ...env };
  }

  get pid(): number | undefined {
    return this.child?.pid;
  }

  /** Starts it, or starts it again on the same port and data. Does nothing while it runs. */
  async start(): Promise<this> {
    if (this.child) return this;
    this.env.PORT ??= String(await freePort());
    this.url = `http://127.0.0.1:${this.env.PORT}`;
    // None of the developer's own settings, so that a test can never reach their real database.
    const env = { PATH: process.env.PATH, ...this.env };
    const child = fork(this.file, { env, execArgv: [], silent: true });
    this.child = child;
    child.once("exit", () => (this.child = undefined));
    for (const stream of [child.stdout, child.stderr]) {
      stream?.on("data", (text) => (this.output += text));
    }
    await this.untilHealthy();
    return this;
  }

  /** `kill -9` by default: the server gets no chance to tidy up. */
  async kill(signal: NodeJS.Signals = "SIGKILL"): Promise<void> {
    if (!this.child) return;
    const exited = once(this.child, "exit");
    this.child.kill(signal);
    await exited;
  }

  async restart(): Promise<void> {
    await this.kill();
    await this.start();
  }

  async dispose(): Promise<void> {
    await this.kill();
    rmSync(this.dataDir, { recursive: true, force: true });
  }

  private async untilHealthy(): Promise<void> {
    const deadline = Date.now() + 60_000;
    while (this.child && Date.now() < deadline) {
      const reply = await fetch(`${this.url}/api/health`).catch(() => undefined);
      if (reply?.ok) return;
      await pause(20);
    }
    await this.kill();
    throw new Error(`The server did not start.\n${this.output}`);
  }
}
