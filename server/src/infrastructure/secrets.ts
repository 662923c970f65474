import { createHash, randomBytes, scrypt, timingSafeEqual } from "node:crypto";

export const randomToken = (bytes = 32): string => randomBytes(bytes).toString("base64url");

export const digest = (text: string): string =>
  createHash("sha256").update(text).digest("base64url");

export const sameSecret = (a: string, b: string): boolean =>
  timingSafeEqual(Buffer.from(digest(a)), Buffer.from(digest(b)));

/** With p = 5 this is one of OWASP's scrypt settings, chosen for needing only 16 MB. */
const SCRYPT = { N: 2 ** 14, r: 8 };

const stretch = (password: string, salt: string, rounds: number): Promise<string> =>
  new Promise((resolve, reject) =>
    scrypt(password.normalize("NFKC"), salt, 32, { ...SCRYPT, p: rounds }, (error, key) =>
      error ? reject(error) : resolve(key.toString("base64url")),
    ),
  );

export async function hashPassword(password: string, rounds: number): Promise<string> {
  const salt = randomToken(16);
  return ["scrypt", rounds, salt, await stretch(password, salt, rounds)].join("$");
}

/** With no hash it takes as long as with one, so that timing does not reveal who has an account. */
export async function passwordMatches(
  password: string,
  hash: string | null | undefined,
  usualRounds: number,
): Promise<boolean> {
  const [, rounds = usualRounds, salt = "", key = ""] = hash?.split("$") ?? [];
  return sameSecret(await stretch(password, salt, Number(rounds)), key);
}
