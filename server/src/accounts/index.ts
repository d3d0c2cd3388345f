// Nothing exported here imports another area, so every area can import this without a cycle.
export { notify } from './inbox';
export { authenticate, openSession } from './sessions';
export {
  addRewardPoints,
  ensureUser,
  findUserId,
  grantRole,
  promoteToLister,
  readUser,
  setModerator,
  updateProfile,
} from './users';
export { ensureSampleUser } from './sample-users';
