import {
  type CloudChangePage,
  CloudError,
  type CloudPutResult,
  type CloudStore,
} from '@weft/domain';
import { z } from 'zod';

import { createStatusError, parseJson, sendRequest } from '@/infrastructure/cloud/http-client';

import {
  CLOUD_ROUTE,
  type CloudCall,
  cloudCallSchema,
  type CloudFault,
  downloadSchema,
} from './cloud-protocol';

interface CloudClientOptions {
  /** Empty for the server that delivered the app. */
  origin: string;
  getAccountId(): Promise<string | null>;
  getFault(): CloudFault | 'offline';
}

/** A CloudStore that calls the middleware of the dev server. */
export function createCloudClient({
  origin,
  getAccountId,
  getFault,
}: CloudClientOptions): CloudStore {
  async function sendCall<Result>(call: CloudCall, schema: z.ZodType<Result>): Promise<Result> {
    const account = await getAccountId();
    const fault = getFault();
    if (account === null) throw new CloudError('unauthorized', 'No account is signed in');
    if (fault === 'offline') throw new CloudError('unreachable', 'connectivity is offline');

    const response = await sendRequest({
      url: `${origin}${CLOUD_ROUTE}?${new URLSearchParams({ account, fault })}`,
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(cloudCallSchema.encode(call)),
    });
    if (response.status !== 200) throw createStatusError(response);
    return parseJson(schema, response.bytes);
  }

  return {
    list: (cursor) => sendCall({ method: 'list', cursor }, z.custom<CloudChangePage>()),
    get: (path) => sendCall({ method: 'get', path }, downloadSchema),
    put: (uploads) =>
      sendCall({ method: 'put', uploads: [...uploads] }, z.custom<CloudPutResult[]>()),
    async delete(path, expectedRevision) {
      await sendCall({ method: 'delete', path, expectedRevision }, z.null());
    },
  };
}
