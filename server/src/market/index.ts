export { requireRegion } from './region';
export { searchPlaces } from './search/search-places';
export { type Valuer, createValuer } from './valuer';
export { warmMarket } from './warm';
