export { findListing, findVisibleListing } from './find';
export { createOnce, idempotencyKeyOf } from './idempotency';
export {
  eraseListingsOf,
  hideListing,
  restoreListing,
  setReportCount,
} from './moderation';
export { createListing } from './posting';
export { warmListings } from './search/catalogue';
export { revalueListings } from './valuations';
