import type { ModelScheduler, SummaryModel, TextGenerator } from '@weft/domain';

import { createGenerationRunner } from './generation/generation-runner';
import { rewriteSummary } from './generation/summary-prose';
import { createTaskRunner } from './scheduling/task-runner';
import { computeMonthFacts } from './summary/month-facts';
import { writeSummary } from './summary/summary-content';

export function createSummaryModel(
  scheduler: ModelScheduler,
  textGenerator: TextGenerator | null,
): SummaryModel {
  return {
    async summarizeMonth(request, { signal, onProgress } = {}) {
      const runTask = createTaskRunner(scheduler, signal);
      const facts = await runTask(computeMonthFacts(request));
      const draft = writeSummary(facts, request.variantIndex);
      const summary = textGenerator
        ? await rewriteSummary(draft, facts, createGenerationRunner(textGenerator, signal), runTask)
        : draft;
      onProgress?.(1);
      return summary;
    },
  };
}
