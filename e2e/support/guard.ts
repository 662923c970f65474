import type { BrowserContext } from "@playwright/test";

/** What Chromium itself logs for a request made while the network or the server is down. */
export const NETWORK_ERRORS = /net::ERR_/;

/** Collects what must fail any test: console errors, and requests to anywhere but the server. */
export class Guard {
  private readonly errors: string[] = [];
  private readonly strays: string[] = [];
  private readonly allowed: RegExp[] = [];

  constructor(private readonly origin: string) {}

  /** For console errors that the test causes on purpose, such as `/status of 409/`. */
  allow(...patterns: RegExp[]): void {
    this.allowed.push(...patterns);
  }

  watch(context: BrowserContext): void {
    context.on("console", (message) => {
      if (message.type() !== "error") return;
      this.errors.push(`${message.text()} (${message.location().url})`);
    });
    context.on("weberror", (event) => this.errors.push(`Uncaught ${event.error().stack}`));
    context.on("request", (request) => {
      const { protocol, origin, href } = new URL(request.url());
      if (protocol.startsWith("http") && origin !== this.origin) {
        this.strays.push(`A request left the server: ${href}`);
      }
    });
  }

  faults(): string[] {
    const unexpected = (error: string): boolean => !this.allowed.some((ok) => ok.test(error));
    return [...this.strays, ...this.errors.filter(unexpected)];
  }
}
