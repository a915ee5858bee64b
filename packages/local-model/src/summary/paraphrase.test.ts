import { nodeScheduler } from '../../../../scripts/model-input';
import { analyzeText } from '../analysis/text-analysis';
import { createTaskRunner } from '../scheduling/task-runner';
import { paraphraseSentence } from './paraphrase';

async function paraphraseText(text) {
  const { tokens } = await createTaskRunner(nodeScheduler)(analyzeText(text));
  return paraphraseSentence({ text, start: 0, tokens });
}

describe('paraphraseSentence', () => {
  it.each([
    ['Took my son to the coast today.', 'you took your son to the coast'],
    ['I was made redundant this morning.', 'you were made redundant'],
    ["I didn't get the job.", 'you didn’t get the job'],
    ['They offered me the job!', 'they offered you the job'],
    ['Priya came round with a cake, which is typical.', 'Priya came round with a cake'],
    ['nan died this morning just after five', 'Nan died just after five'],
    ['My older sister rang me from the airport.', 'your older sister rang you from the airport'],
    ['First day at the new job.', 'you had your first day at the new job'],
    ['We painted our kitchen and it looks awful.', 'you painted your kitchen'],
    ['I went to the party and was bored.', 'you went to the party'],
    ['Sam and I walked to the lighthouse.', 'you and Sam walked to the lighthouse'],
  ])('converts %j', async (text, expectedClause) => {
    expect(await paraphraseText(text)).toBe(expectedClause);
  });

  it.each([
    'Overtaken by a man with a pram.',
    'Told by the doctor to rest.',
    'Told to wait in the corridor.',
    'I got the job but I am turning it down.',
    'I passed the test?',
    'Went to the dentist yesterday.',
    'I told you that it was over.',
    'I said "never again" to the waiter.',
    'She left the keys on the table.',
    'I GOT THE FLAT',
    'I passed the exam with 85%.',
    'Had a great day at work 🙄',
    'Worked late, I think, and I feel awful.',
    'Lost in the woods for an hour.',
    'Baked beans on toast for dinner.',
    'First day of spring.',
  ])('returns null for %j', async (text) => {
    expect(await paraphraseText(text)).toBeNull();
  });
});
