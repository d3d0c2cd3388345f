export { en } from './prices.en';
export { ko } from './prices.ko';
