import type { ModelRunOptions, TextGenerationRequest, TextGenerator } from '@weft/domain';
import { delay } from 'es-toolkit';
import { z } from 'zod';

const GENERATION_TIMEOUT_MS = 20_000;
const CANCELLATION_POLL_INTERVAL_MS = 100;
/** The context window of Apple's system model, which the output shares. */
const CONTEXT_TOKEN_LIMIT = 4096;
const SCHEMA_OVERHEAD_TOKEN_COUNT = 200;

const outputSchema = z.record(z.string(), z.string());

/** Resolves with the generated string fields, or with null on any failure. */
export type GenerationRunner = (
  request: TextGenerationRequest,
) => Promise<Partial<Record<string, string>> | null>;

/** An upper estimate: three ASCII characters per token, and two tokens per other code unit. */
function fitsContext({
  instructions,
  prompt,
  fields,
  maxOutputTokens,
}: TextGenerationRequest): boolean {
  const text = instructions + prompt + JSON.stringify(fields);
  const asciiLength = text.replace(/[^\0-~]/g, '').length;
  const tokenCount = asciiLength / 3 + (text.length - asciiLength) * 2;
  return tokenCount + SCHEMA_OVERHEAD_TOKEN_COUNT + maxOutputTokens <= CONTEXT_TOKEN_LIMIT;
}

/** A native request cannot be stopped, so after a timeout or an abort its result is discarded. */
export function createGenerationRunner(
  textGenerator: TextGenerator,
  signal: ModelRunOptions['signal'],
): GenerationRunner {
  return async (request) => {
    let isSettled = false;
    const waitForTimeoutOrAbort = async () => {
      for (
        let elapsedMs = 0;
        elapsedMs < GENERATION_TIMEOUT_MS;
        elapsedMs += CANCELLATION_POLL_INTERVAL_MS
      ) {
        if (isSettled || signal?.aborted) return;
        await delay(CANCELLATION_POLL_INTERVAL_MS);
      }
    };
    try {
      if (!textGenerator.isAvailable() || !fitsContext(request)) return null;
      return outputSchema.parse(
        await Promise.race([textGenerator.generateObject(request), waitForTimeoutOrAbort()]),
      );
    } catch {
      // The error can quote journal content, so it is neither logged nor rethrown.
      return null;
    } finally {
      isSettled = true;
    }
  };
}
