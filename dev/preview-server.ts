// Serves the exported preview on the loopback interface for tests, screenshots and benchmarks.
import { createServer } from 'node:http';
import { join } from 'node:path';
import sirv from 'sirv';

import { createCloudMiddleware } from './cloud/cloud-middleware';

const serveCloud = createCloudMiddleware();
const serveFiles = sirv(join(__dirname, 'dist'), { single: true, dev: true, etag: true });

createServer((request, response) =>
  serveCloud(request, response, () => serveFiles(request, response)),
).listen(Number(process.env.PREVIEW_PORT), '127.0.0.1');
