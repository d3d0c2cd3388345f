export { recordInterest } from './interest/record';
export { rollUpInterest, storeInterestMonth } from './interest/roll-up';
export type { Visit } from './interest/visits';
export { warmTrends } from './load-figures';
export { placementShares } from './placement';
