export { recordInterest } from './interest/record';
