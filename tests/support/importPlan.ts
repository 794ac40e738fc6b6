import { planImport } from '../../src/features/transfer/import/planImport';
import { readSource } from '../../src/features/transfer/import/readSource';
import { finishJob } from './transfer';
import { ENGLISH } from './translators';

const DEFAULT_OPTIONS = {
  existingEvents: [],
  today: '2024-08-15',
  deviceTimeZone: 'Asia/Kolkata',
  reckoning: 'shenshai',
  t: ENGLISH,
};

/** `source` is the text of a file, or the result of `readArchive`. */
export function buildPlan(source, { answers = {}, ...overrides } = {}) {
  const options = { ...DEFAULT_OPTIONS, ...overrides };
  return finishJob(planImport(finishJob(readSource(source, answers, options)), options));
}

export function importEvents(source, options) {
  return buildPlan(source, options).additions.map(({ event }) => event);
}
