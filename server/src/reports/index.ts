export { eraseReportsOf } from './erasure';
