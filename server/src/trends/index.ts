export type { Visit } from './interest/cells';
export { recordInterest } from './interest/record';
export { rollUpInterest, storeInterestMonth } from './interest/roll-up';
export { warmTrends } from './load-figures';
export { type PlacementShares, placementShares } from './placement';
