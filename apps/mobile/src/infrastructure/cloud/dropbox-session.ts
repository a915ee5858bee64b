import { type CloudAuth, CloudError } from '@weft/domain';
import { noop } from 'es-toolkit';
import { z } from 'zod';

import {
  createStatusError,
  type HttpRequest,
  type HttpResponse,
  parseJson,
  sendRequest,
} from './http-client';

export const credentialsSchema = z.object({ accountId: z.string(), refreshToken: z.string() });
type Credentials = z.infer<typeof credentialsSchema>;

const refreshResponseSchema = z.object({ access_token: z.string() });
const signInResponseSchema = refreshResponseSchema.extend({
  refresh_token: z.string(),
  account_id: z.string(),
});
const tokenErrorSchema = z.object({ error: z.string() });

export interface DropboxSessionOptions {
  appKey: string;
  apiUrl: string;
  contentUrl: string;
  readCredentials(): Promise<Credentials | null>;
  writeCredentials(credentials: Credentials | null): Promise<void>;
  /** Shows Dropbox's consent page. Returns null when the user cancels. */
  requestAuthorization(): Promise<{
    code: string;
    codeVerifier: string;
    redirectUri: string;
  } | null>;
}

export interface DropboxSession extends Pick<DropboxSessionOptions, 'apiUrl' | 'contentUrl'> {
  auth: CloudAuth;
  /** Adds the access token. After a 401, renews it once and repeats the request. */
  sendAuthorizedRequest(request: HttpRequest): Promise<HttpResponse>;
}

function sendWithToken(request: HttpRequest, token: string): Promise<HttpResponse> {
  return sendRequest({
    ...request,
    headers: { ...request.headers, Authorization: `Bearer ${token}` },
  });
}

export function createDropboxSession(options: DropboxSessionOptions): DropboxSession {
  const { appKey, apiUrl, contentUrl, readCredentials, writeCredentials } = options;
  /** Concurrent requests share one renewal. The access token is never persisted. */
  let accessToken: Promise<string> | null = null;

  async function requestToken(parameters: Record<string, string>): Promise<Uint8Array> {
    const response = await sendRequest({
      url: `${apiUrl}/oauth2/token`,
      headers: { 'Content-Type': 'application/x-www-form-urlencoded' },
      body: new URLSearchParams({ ...parameters, client_id: appKey }).toString(),
    });
    if (response.status === 200) return response.bytes;
    const isRevoked =
      response.status === 400 &&
      parseJson(tokenErrorSchema, response.bytes).error === 'invalid_grant';
    throw isRevoked
      ? new CloudError('unauthorized', 'The token request returned invalid_grant')
      : createStatusError(response);
  }

  async function requestAccessToken(credentials: Credentials | null): Promise<string> {
    if (!credentials) throw new CloudError('unauthorized', 'No refresh token is stored');
    const grant = { grant_type: 'refresh_token', refresh_token: credentials.refreshToken };
    return parseJson(refreshResponseSchema, await requestToken(grant)).access_token;
  }

  function getAccessToken(): Promise<string> {
    return (accessToken ??= readCredentials()
      .then(requestAccessToken)
      .catch((error: unknown) => {
        accessToken = null;
        throw error;
      }));
  }

  async function sendAuthorizedRequest(request: HttpRequest): Promise<HttpResponse> {
    const usedToken = getAccessToken();
    const response = await sendWithToken(request, await usedToken);
    if (response.status !== 401) return response;
    if (accessToken === usedToken) accessToken = null;
    return sendWithToken(request, await getAccessToken());
  }

  async function signIn(): Promise<string | null> {
    const authorization = await options.requestAuthorization();
    if (!authorization) return null;
    const tokens = parseJson(
      signInResponseSchema,
      await requestToken({
        grant_type: 'authorization_code',
        code: authorization.code,
        code_verifier: authorization.codeVerifier,
        redirect_uri: authorization.redirectUri,
      }),
    );
    await writeCredentials({ accountId: tokens.account_id, refreshToken: tokens.refresh_token });
    accessToken = Promise.resolve(tokens.access_token);
    return tokens.account_id;
  }

  async function signOut(): Promise<void> {
    const credentials = await readCredentials();
    if (!credentials) return;
    await writeCredentials(null);
    accessToken = null;
    // Signing out works offline, so a failed revocation is ignored.
    requestAccessToken(credentials)
      .then((token) => sendWithToken({ url: `${apiUrl}/2/auth/token/revoke` }, token))
      .catch(noop);
  }

  const getAccountId = async () => (await readCredentials())?.accountId ?? null;
  return { apiUrl, contentUrl, auth: { getAccountId, signIn, signOut }, sendAuthorizedRequest };
}
