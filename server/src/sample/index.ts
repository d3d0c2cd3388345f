export { fillSampleStore } from './fill-store';
export { writeSampleDeals } from './deal-files';
