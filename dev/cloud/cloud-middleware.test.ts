import { startLoopbackServer } from '@test/support/loopback-server';
import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { createCloudMiddleware, NAMESPACE_HEADER } from './cloud-middleware';
import { CLOUD_ROUTE } from './cloud-protocol';

it.each([
  [{}, 200],
  [{ path: '../file.json' }, 400],
  [{ path: 'entries/../../file.json' }, 400],
  [{ path: '' }, 400],
  [{ account: '..' }, 400],
  [{ namespace: '..' }, 400],
])('answers an upload with %j with status %i', async (overrides, expectedStatus) => {
  const { path = 'entries/file.json', account = 'personal', namespace = 'test' } = overrides;
  const directory = mkdtempSync(join(tmpdir(), 'weft-cloud-'));
  const server = await startLoopbackServer(createCloudMiddleware(join(directory, 'root')));
  try {
    const response = await fetch(`${server.url}${CLOUD_ROUTE}?account=${account}&fault=none`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json', [NAMESPACE_HEADER]: namespace },
      body: JSON.stringify({
        method: 'put',
        uploads: [{ path, bytes: '', expectedRevision: null, modifiedAt: 0 }],
      }),
    });

    expect(response.status).toBe(expectedStatus);
    expect(readdirSync(directory)).toEqual(response.ok ? ['root'] : []);
  } finally {
    server.close();
    rmSync(directory, { recursive: true });
  }
});
