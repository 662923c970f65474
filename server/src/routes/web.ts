import { extname, join } from "node:path";
import fastifyStatic from "@fastify/static";
import type {} from "@fastify/swagger";
import type { FastifyInstance, FastifyReply } from "fastify";

/** Only these have their content's hash in their name. Everything else is checked on each use. */
const FINGERPRINTED = /[\\/]_expo[\\/]static[\\/]/;

/** A missing script must be a 404: the app's page in its place would be cached as that script. */
const isFile = (path: string): boolean => extname(path) !== "";

/** Serves the staff app at `/` and the customer pages under `/guest/`, from any of their addresses. */
export async function webRoutes(
  app: FastifyInstance,
  { webDir }: { webDir: string },
): Promise<void> {
  await app.register(fastifyStatic, {
    root: webDir,
    serve: false,
    preCompressed: true,
    cacheControl: false,
    dotfiles: "ignore",
    setHeaders: (response, file) => {
      const forever = FINGERPRINTED.test(file);
      response.setHeader("cache-control", forever ? "max-age=31536000, immutable" : "no-cache");
      response.setHeader("vary", "accept-encoding");
    },
  });

  const send = (reply: FastifyReply, site: string, path: string): FastifyReply =>
    reply.sendFile(isFile(path) ? path : "index.html", join(webDir, site));

  app.get<{ Params: { "*": string } }>("/*", { schema: { hide: true } }, (request, reply) => {
    const path = request.params["*"];
    const [first, ...rest] = path.split("/");
    if (first === "api" || /\.\.|\0/.test(path)) return reply.callNotFound();
    return first === "guest" ? send(reply, "guest", rest.join("/")) : send(reply, "staff", path);
  });
}
