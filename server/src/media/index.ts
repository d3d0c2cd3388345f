export { eraseMediaOf } from './files';
export { storePhoto, sweepMedia } from './uploads';
export { attachReportPhotos, setListingPhotos } from './uses';
