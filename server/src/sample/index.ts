export { fillSampleStore } from './fill-store';
