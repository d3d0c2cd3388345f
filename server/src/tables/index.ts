export { type Table, decodedRows, findTables, openingRows } from './find-table';
export { tooLarge } from './limits';
export { openFile, weighFile } from './open-file';
export {
  type Decode,
  RefusedFile,
  type Row,
  type Sheet,
  alreadyDecoded,
  garbled,
} from './sheet';
export { type Text, looksGarbled, readText } from './text';
