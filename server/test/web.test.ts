import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { dirname, join } from "node:path";
import { gzipSync } from "node:zlib";
import Fastify from "fastify";
import { afterAll, beforeAll, expect, test } from "vitest";
import { webRoutes } from "../src/routes/web";

const SCRIPT = "/_expo/static/js/web/index-abc.js";
const webDir = mkdtempSync(join(tmpdir(), "tillhouse-web-"));
const app = Fastify();

beforeAll(async () => {
  const files = {
    "secret.txt": "outside both sites",
    "staff/index.html": "staff page",
    "staff/sw.js": "worker",
    [`staff${SCRIPT}`]: "script",
    [`staff${SCRIPT}.gz`]: gzipSync("script"),
    "guest/index.html": "guest page",
  };
  for (const [name, content] of Object.entries(files)) {
    mkdirSync(dirname(join(webDir, name)), { recursive: true });
    writeFileSync(join(webDir, name), content);
  }
  await app.register(webRoutes, { webDir });
});

afterAll(() => rmSync(webDir, { recursive: true }));

test.each([
  ["/", "staff page"],
  ["/manage/staff?from=1.5", "staff page"],
  ["/guests", "staff page"],
  ["/guest", "guest page"],
  ["/guest/order/table-4", "guest page"],
  ["/sw.js", "worker"],
])("%s gives the %s, to be checked on each use", async (url, body) => {
  const reply = await app.inject({ url, headers: { "accept-encoding": "br, gzip" } });
  expect([reply.body, reply.headers["cache-control"]]).toEqual([body, "no-cache"]);
});

test("a fingerprinted script is kept for good, and is sent compressed to those who ask", async () => {
  const reply = await app.inject({ url: SCRIPT, headers: { "accept-encoding": "br, gzip" } });
  expect(reply.headers).toMatchObject({
    "cache-control": "max-age=31536000, immutable",
    "content-encoding": "gzip",
    "content-type": expect.stringContaining("javascript"),
    vary: "accept-encoding",
  });
  expect((await app.inject(SCRIPT)).body).toBe("script");
});

test.each([
  "/api/nothing",
  "/_expo/static/js/web/old.js",
  "/..%2Fsecret.txt",
  "/a%00.js",
  "/sw.js/a.js",
])("%s is not found", async (url) => expect((await app.inject(url)).statusCode).toBe(404));
