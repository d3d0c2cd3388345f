export type { BatchFilter, BatchKey, DealBatch } from './batch';
export {
  batchOf,
  compareDeals,
  compareFacts,
  dealAt,
  dealsOf,
  packInOrder,
  unpack,
} from './pack';
export type { BatchRow } from './stored-batch';
export {
  type BatchOptions,
  NUMBERS_ONLY,
  readBatches,
  replaceBatches,
} from './queries';
