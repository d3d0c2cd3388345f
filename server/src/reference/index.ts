export {
  type ReferenceReport,
  importReference,
  isReferenceHeader,
} from './import-reference';
export { medianPosition } from './median-position';
export { searchKey, stationName } from './names';
export type { Link, Network } from './network/build-network';
export type { Service } from './network/line-table';
export { serviceOf } from './network/lines';
export { loadNetwork, neighbourhoodCentres } from './network/load-network';
export { metroAreaOfRegion } from './network/metro-areas';
export {
  type ServingLine,
  linesByNeighbourhood,
  nearestStations,
} from './network/serving';
export { isCovered, referenceCounts } from './store/coverage';
export {
  type MapPoint,
  nearestPoints,
  pointsIn,
  pointsNamed,
} from './store/find-points';
export { perReferenceVersion } from './version';
