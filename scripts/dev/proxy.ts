import { createServer, type IncomingMessage, request, type Server } from "node:http";
import { connect } from "node:net";
import { pipeline } from "node:stream";

const HOST = "localhost";
const ignore = (): void => {};

/** Puts the API and Metro on one origin, as they are in production. */
export function createProxy(portFor: (path: string) => number): Server {
  const port = (incoming: IncomingMessage): number => portFor(incoming.url ?? "/");

  const server = createServer((incoming, reply) => {
    const { method, url: path, headers } = incoming;
    const outgoing = request(
      { host: HOST, port: port(incoming), method, path, headers },
      (answer) => {
        reply.writeHead(answer.statusCode ?? 502, answer.headers).flushHeaders();
        pipeline(answer, reply, ignore);
      },
    );
    outgoing.on("error", () => reply.destroy());
    incoming.pipe(outgoing);
  });

  // Fast Refresh arrives over a WebSocket.
  return server.on("upgrade", (incoming, socket, head) => {
    const upstream = connect(port(incoming), HOST);
    const headers = Object.entries(incoming.headers).map(([name, value]) => `${name}: ${value}`);
    upstream.write([`GET ${incoming.url} HTTP/1.1`, ...headers, "", ""].join("\r\n"));
    upstream.write(head);
    pipeline(socket, upstream, socket, ignore);
  });
}
