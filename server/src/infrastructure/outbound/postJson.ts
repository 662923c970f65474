import { request as plainRequest } from "node:http";
import { request as tlsRequest } from "node:https";
import { isIP } from "node:net";
import { LIMITS } from "@tillhouse/core/limits";
import { CallFailed, type Reach, vettedAddress } from "./guard";

export interface JsonCall {
  url: string;
  reach: Reach;
  headers: Record<string, string>;
  body: unknown;
  timeoutMs: number;
  signal?: AbortSignal;
}

/** `lost` means that the other side may have acted on the request. */
export type JsonReply = { lost: false; status: number; text: string } | { lost: true };

const CONNECT_MS = 5000;

/**
 * Posts to an address that an owner typed. It follows no redirect, and throws `CallFailed` only
 * when nothing was sent, which is why every call opens its own connection.
 */
export async function postJson(call: JsonCall): Promise<JsonReply> {
  const url = new URL(call.url);
  const name = url.hostname.replace(/^\[|\]$/g, "");
  const secure = url.protocol === "https:";
  const address = await vettedAddress(name, call.reach);
  return new Promise((resolve, reject) => {
    let connected = false;
    const request = (secure ? tlsRequest : plainRequest)(url, {
      method: "POST",
      hostname: address,
      servername: isIP(name) ? "" : name,
      agent: false,
      signal: call.signal,
      headers: { ...call.headers, host: url.host, "content-type": "application/json" },
    });
    const giveUp = (): void => void request.destroy(new Error("timed out"));
    let timer = setTimeout(giveUp, Math.min(CONNECT_MS, call.timeoutMs));
    request.on("socket", (socket) =>
      socket.once(secure ? "secureConnect" : "connect", () => {
        connected = true;
        clearTimeout(timer);
        timer = setTimeout(giveUp, call.timeoutMs);
      }),
    );
    request.on("close", () => clearTimeout(timer));
    request.on("error", (error: NodeJS.ErrnoException) => {
      if (connected) resolve({ lost: true });
      else
        reject(
          new CallFailed(
            `${url.host} could not be reached (${error.code ?? error.message}). Check that it is on.`,
          ),
        );
    });
    request.on("response", (response) => {
      const chunks: Buffer[] = [];
      let bytes = 0;
      response.on("data", (chunk: Buffer) => {
        bytes += chunk.length;
        if (bytes > LIMITS.requestBytes) giveUp();
        else chunks.push(chunk);
      });
      response.on("error", () => resolve({ lost: true }));
      response.on("end", () => {
        const text = Buffer.concat(chunks).toString();
        resolve({ lost: false, status: response.statusCode ?? 0, text });
      });
    });
    request.end(JSON.stringify(call.body));
  });
}
