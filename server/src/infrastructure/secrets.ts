import { createHash, randomBytes, scrypt, timingSafeEqual } from "node:crypto";

export const randomToken = (bytes = 32): string => randomBytes(bytes).toString("base64url");

export const digest = (text: string): string =>
  createHash("sha256").update(text).digest("base64url");

export const sameSecret = (a: string, b: string): boolean =>
  timingSafeEqual(Buffer.from(digest(a)), Buffer.from(digest(b)));

/**
 * At a cost of 15 this is one of OWASP's scrypt settings. It needs just over 32 MB, which the
 * allocator hands back at once; at 16 MB, each worker thread would keep its share for good.
 */
function stretch(password: string, salt: string, cost: number): Promise<string> {
  const settings = { N: 2 ** cost, r: 8, p: 3, maxmem: 64 * 1024 * 1024 };
  return new Promise((resolve, reject) =>
    scrypt(password.normalize("NFKC"), salt, 32, settings, (error, key) =>
      error ? reject(error) : resolve(key.toString("base64url")),
    ),
  );
}

export async function hashPassword(password: string, cost: number): Promise<string> {
  const salt = randomToken(16);
  return ["scrypt", cost, salt, await stretch(password, salt, cost)].join("$");
}

/** With no hash it takes as long as with one, so that timing does not reveal who has an account. */
export async function passwordMatches(
  password: string,
  hash: string | null | undefined,
  usualCost: number,
): Promise<boolean> {
  const [, cost = usualCost, salt = "", key = ""] = hash?.split("$") ?? [];
  return sameSecret(await stretch(password, salt, Number(cost)), key);
}
