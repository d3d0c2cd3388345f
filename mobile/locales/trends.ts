export { en } from './trends.en';
export { ko } from './trends.ko';
