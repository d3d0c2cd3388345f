export { type Coverage, readCoverage } from './coverage';
export {
  type DistrictMonth,
  countDeals,
  readDistrictMonths,
} from './deal-counts';
export {
  type NeighbourhoodCounts,
  loadNeighbourhoodCounts,
} from './neighbourhood-counts';
export { type PriceStat, readPriceStats } from './price-stats';
export {
  type Days,
  type MonthReceipt,
  WHOLE_COUNTRY,
  allDays,
  daysBetween,
  readReceipt,
  writeReceipt,
} from './receipts';
export { updateStatistics } from './update';
