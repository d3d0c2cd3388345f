export { findListing, findListings, findVisibleListing } from './find';
export { createOnce, idempotencyKeyOf } from './idempotency';
export {
  eraseListingsOf,
  hideListing,
  restoreListing,
  setReportCount,
} from './moderation';
