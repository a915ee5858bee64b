import { CloudError, type CloudErrorCode, concatenateBytes } from '@weft/domain';
import { attempt, debounce } from 'es-toolkit';
import type { z } from 'zod';

export const CLOUD_REQUEST_TIMEOUT_MS = 15_000;

const ERROR_CODES_BY_STATUS: Record<number, CloudErrorCode> = {
  401: 'unauthorized',
  429: 'rateLimited',
  507: 'quotaExceeded',
};

export interface HttpRequest {
  url: string;
  headers?: Record<string, string>;
  body?: string | Uint8Array;
}

export interface HttpResponse {
  status: number;
  headers: Headers;
  bytes: Uint8Array;
}

async function readResponse(response: Response, onProgress: () => void): Promise<HttpResponse> {
  const reader = response.body?.getReader();
  const chunks: Uint8Array[] = [];
  for (;;) {
    onProgress();
    const chunk = (await reader?.read())?.value;
    if (!chunk) break;
    chunks.push(chunk);
  }
  return { status: response.status, headers: response.headers, bytes: concatenateBytes(chunks) };
}

/** Sends a POST request, and aborts it when nothing is received for CLOUD_REQUEST_TIMEOUT_MS. */
export function sendRequest({ url, headers, body }: HttpRequest): Promise<HttpResponse> {
  return new Promise((resolve, reject) => {
    const controller = new AbortController();
    const restartTimeout = debounce(() => {
      reject(new CloudError('unreachable', `No response for ${CLOUD_REQUEST_TIMEOUT_MS} ms`));
      controller.abort();
    }, CLOUD_REQUEST_TIMEOUT_MS);

    restartTimeout();
    fetch(url, {
      method: 'POST',
      // expo/fetch ignores the cache option, and Delete all data cannot clear the system's HTTP cache.
      headers: { ...headers, 'Cache-Control': 'no-store' },
      credentials: 'omit',
      body: body as BodyInit,
      signal: controller.signal,
    })
      .then((response) => readResponse(response, restartTimeout))
      .finally(restartTimeout.cancel)
      .then(resolve, () => reject(new CloudError('unreachable', `The request to ${url} failed`)));
  });
}

export function createStatusError({ status, headers }: HttpResponse): CloudError {
  const code = ERROR_CODES_BY_STATUS[status] ?? (status >= 500 ? 'serverError' : 'rejected');
  const retryAfterSeconds = Number(headers.get('Retry-After')) || 0;
  return new CloudError(code, `Cloud storage returned status ${status}`, retryAfterSeconds * 1000);
}

/** A response that does not match `schema`, such as a proxy's HTML page, is a retryable error. */
export function parseJson<Value>(schema: z.ZodType<Value>, json: string | Uint8Array): Value {
  const text = typeof json === 'string' ? json : new TextDecoder().decode(json);
  const [, result] = attempt(() => schema.safeParse(JSON.parse(text)));
  if (!result?.success) {
    throw new CloudError('serverError', `Unexpected response of ${text.length} characters`);
  }
  return result.data;
}
