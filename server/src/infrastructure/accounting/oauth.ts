import { OAuth2Client, OAuth2HttpError, type OAuth2Token } from "@badgateway/oauth2-client";
import { PROVIDER_NAMES } from "@tillhouse/core/accounting/types";
import { CallFailed } from "../outbound/guard";
import { addressOf, type Outlet, send } from "./http";
import { PROVIDERS } from "./providers";

export interface Credentials {
  clientId: string;
  clientSecret: string;
}

export interface Tokens {
  accessToken: string;
  refreshToken: string;
  /** Epoch milliseconds, by this server's clock. */
  expiresAt: number;
}

/** The provider no longer honours the sign-in, and only the owner can give another. */
export class SignInLapsed extends CallFailed {}

const clientFor = (outlet: Outlet, { clientId, clientSecret }: Credentials): OAuth2Client =>
  new OAuth2Client({
    clientId,
    clientSecret,
    authorizationEndpoint: addressOf(outlet, PROVIDERS[outlet.provider].authorizationEndpoint),
    tokenEndpoint: PROVIDERS[outlet.provider].tokenEndpoint,
    fetch: (url, init) => send(outlet, String(url), init ?? {}),
  });

export const signInUrl = (
  outlet: Outlet,
  credentials: Credentials,
  request: { state: string; redirectUri: string },
): Promise<string> =>
  clientFor(outlet, credentials).authorizationCode.getAuthorizeUri({
    ...request,
    scope: PROVIDERS[outlet.provider].scope,
  });

export type Grant = { code: string; redirectUri: string } | Tokens;

/** Swaps a sign-in's code, or tokens that are running out, for fresh tokens. */
export async function obtainTokens(
  outlet: Outlet,
  credentials: Credentials,
  grant: Grant,
  now: number,
): Promise<Tokens> {
  const name = PROVIDER_NAMES[outlet.provider];
  const client = clientFor(outlet, credentials);
  let token: OAuth2Token;
  try {
    token = await ("code" in grant
      ? client.authorizationCode.getToken(grant)
      : client.refreshToken(grant));
  } catch (error) {
    if (error instanceof CallFailed || outlet.signal?.aborted) throw error;
    const code =
      error instanceof OAuth2HttpError
        ? error.oauth2Code || `status ${error.httpCode}`
        : "an unreadable answer";
    if (code === "invalid_grant") {
      throw new SignInLapsed(`The sign-in to ${name} has lapsed. An owner must connect it again.`);
    }
    throw new CallFailed(
      code === "invalid_client"
        ? `${name} does not accept this client ID and secret.`
        : `${name} would not sign Tillhouse in (${code}).`,
    );
  }
  const { accessToken, refreshToken, expiresAt } = token;
  if (!refreshToken) throw new CallFailed(`${name} gave no lasting access.`);
  // The library dates expiry by the system's clock.
  return { accessToken, refreshToken, expiresAt: expiresAt ? now + expiresAt - Date.now() : now };
}
