export { type Table, decodedRows, findTable, openingRows } from './find-table';
export { tooLarge } from './limits';
export { type FileContents, openBytes, openFile } from './open-file';
export {
  type Decode,
  RefusedFile,
  type Row,
  type Sheet,
  alreadyDecoded,
  garbled,
} from './sheet';
export { looksGarbled } from './text';
