export {
  regionCodeOfAddress,
  resolveAddress,
  resolveFeedAddress,
} from './regions/addresses';
export { romaniseName } from './regions/english-names';
export { type FormerName, formerNames } from './regions/former-names';
export { regionLabel, regionName } from './regions/labels';
export {
  type RegionCodeStatus,
  currentRegionCode,
  successorsOf,
} from './regions/succession';
export {
  CITIES,
  DISTRICTS,
  PROVINCES,
  ancestorsOf,
  childrenOf,
  districtCodeOf,
  districtsUnder,
  findRegion,
  isCapitalRegion,
  nearestDistrict,
  neighbourhoodCode,
  neighbourhoodNameOf,
  provinceCodeOf,
} from './regions/tree';
export type {
  Province,
  Region,
  RegionLanguage,
  RegionLevel,
  ResolvedAddress,
} from './regions/types';
