export type { BatchFilter, DealBatch } from './batch';
export { batchOf, compareDeals, compareFacts, dealAt, dealsOf } from './pack';
export {
  type BatchOptions,
  NUMBERS_ONLY,
  readBatches,
  replaceBatches,
} from './queries';
