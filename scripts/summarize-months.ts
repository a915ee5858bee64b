import { createLocalModel } from '@weft/local-model';

import { nodeScheduler, readJournalFile, toModelEntries } from './model-input';
import { listSummaryRequests } from './summary-requests';

async function printSummaries([journalPath, ...otherArguments]: string[]): Promise<void> {
  if (journalPath === undefined || otherArguments.length > 0) {
    throw new Error('Usage: npm run model:summarize -- <journal-file>');
  }
  const model = createLocalModel({ scheduler: nodeScheduler, textGenerator: null });
  const summaries = [];
  for (const request of listSummaryRequests(toModelEntries(readJournalFile(journalPath)))) {
    summaries.push({ month: request.month, ...(await model.summarizeMonth(request)) });
  }
  console.log(JSON.stringify(summaries, null, 2));
}

printSummaries(process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
