import type { LocalModel, ModelScheduler, TextGenerator } from '@weft/domain';

import { createDiscoveryModel } from './discovery/discovery-model';
import { createGenerationRunner } from './generation/generation-runner';
import { retitleSuggestions } from './generation/suggestion-titles';
import { createTaskRunner } from './scheduling/task-runner';
import { createSummaryModel } from './summary-model';

interface LocalModelDependencies {
  scheduler: ModelScheduler;
  /** Null on a platform without a native language model. */
  textGenerator: TextGenerator | null;
}

/** Returns the bundled engine. `textGenerator` rewords its summaries and suggestion titles. */
export function createLocalModel({ scheduler, textGenerator }: LocalModelDependencies): LocalModel {
  const discoveryModel = createDiscoveryModel(scheduler);
  return {
    ...discoveryModel,
    ...createSummaryModel(scheduler, textGenerator),
    async discoverThreads(request, options = {}) {
      const suggestions = await discoveryModel.discoverThreads(request, options);
      if (!textGenerator) return suggestions;
      const generateFields = createGenerationRunner(textGenerator, options.signal);
      return retitleSuggestions(
        suggestions,
        request,
        generateFields,
        createTaskRunner(scheduler, options.signal),
      );
    },
  };
}
