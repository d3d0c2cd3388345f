export { dataStatus } from './data-status';
