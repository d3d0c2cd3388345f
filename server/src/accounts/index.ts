// Nothing exported here imports another area, so every area can import this without a cycle.
export { notify } from './inbox';
export { changeModerator } from './moderators';
export { ensureSampleUser } from './sample-users';
export { authenticate, openSession } from './sessions';
export {
  addRewardPoints,
  ensureUser,
  grantRole,
  promoteToLister,
  readUser,
  updateProfile,
} from './users';
