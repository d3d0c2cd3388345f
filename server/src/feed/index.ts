export { refresh } from './refresh';
export { lastRefresh } from './state';
