export type { BatchFilter, DealBatch } from './batch';
