import { startDropboxServer } from '@test/fakes/dropbox-server';
import { range } from 'es-toolkit';

let server;
let auth;
let store;

beforeEach(async () => {
  server = await startDropboxServer();
  ({ auth, store } = server.createProvider());
  await auth.signIn();
  server.requests.length = 0;
});
afterEach(() => server.close());

const isTokenRequest = ({ url }) => url.endsWith('oauth2/token');
const buildUploads = (count) =>
  range(count).map((index) => ({
    path: `entries/${index}`,
    bytes: new Uint8Array(1),
    expectedRevision: null,
    modifiedAt: 0,
  }));

it('renews an expired access token once for concurrent requests', async () => {
  server.accessTokens.clear();

  expect(await Promise.all(range(5).map(() => store.get('missing')))).toEqual(Array(5).fill(null));
  expect(server.requests.filter(isTokenRequest)).toHaveLength(1);
  expect(await auth.getAccountId()).toBe('dbid:test');
});

it('rejects with unauthorized when the refresh token was revoked', async () => {
  server.refreshTokens.clear();
  await expect(store.list(null)).rejects.toMatchObject({ code: 'unauthorized' });
});

it.each([200, 400, 503])(
  'recovers after the token route returns HTML with status %i',
  async (status) => {
    server.accessTokens.clear();
    server.interceptRequest = (request) =>
      isTokenRequest(request) ? { status, body: '<html>' } : undefined;
    await expect(store.list(null)).rejects.toMatchObject({ code: 'serverError' });

    server.interceptRequest = () => undefined;
    expect((await store.list(null)).changes).toEqual([]);
  },
);

it('clears the credentials and requests their revocation on sign-out', async () => {
  const revocation = new Promise((resolve) => {
    server.interceptRequest = ({ url }) => void (url.endsWith('token/revoke') && resolve());
  });
  await auth.signOut();
  await revocation;

  expect(await auth.getAccountId()).toBeNull();
  await expect(store.list(null)).rejects.toMatchObject({ code: 'unauthorized' });
  expect(server.requests.filter(({ url }) => url.includes('/files/'))).toEqual([]);
});

it('lists all files when the cursor is rejected with status 400', async () => {
  await store.put(buildUploads(1));
  server.interceptRequest = ({ url }) =>
    url.endsWith('list_folder/continue') ? { status: 400, body: 'Invalid "cursor"' } : undefined;

  expect(await store.list('invalid')).toMatchObject({
    isReset: true,
    changes: [{ path: 'entries/0' }],
  });
});

it('sends Cache-Control: no-store with a download', async () => {
  server.interceptRequest = jest.fn();
  await store.get('entries/0');

  expect(server.interceptRequest.mock.calls[0][0].headers['cache-control']).toBe('no-store');
});

it('maps lock contention in a batch to rateLimited', async () => {
  server.limits.isNamespaceLocked = true;
  await expect(store.put(buildUploads(2))).rejects.toMatchObject({ code: 'rateLimited' });
});

it('deletes a directory that has too many files for one request', async () => {
  await store.put(buildUploads(7));
  server.limits.maxDeletedFileCount = 3;
  await store.delete('entries', null);

  expect(server.storage.files.size).toBe(0);
});

it('uploads a photo in requests of at most 256 KiB', async () => {
  await store.put([{ ...buildUploads(1)[0], bytes: new Uint8Array(600_000) }]);

  const appendRequests = server.requests.filter(({ url }) => url.endsWith('append_batch'));
  expect(appendRequests.map(({ byteCount }) => byteCount)).toEqual([262_144, 262_144, 75_712]);
});
