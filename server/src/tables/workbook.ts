import { Unzip, UnzipInflate } from 'fflate';
import readWorkbook from 'read-excel-file/node';
import { MAX_UNPACKED_BYTES, tooLarge } from './limits';
import { RefusedFile, alreadyDecoded, type Row, type Sheet } from './sheet';

// Deflate shrinks at most a thousandfold, so one step unpacks to 16 MB or less.
const STEP_BYTES = 16_384;

/** Counts what really comes out, keeping none of it: an archive's stated sizes may be absent or false. */
function checkUnpackedSize(bytes: Buffer): void {
  let unpacked = 0;
  let stated = 0;
  const archive = new Unzip((entry) => {
    stated += entry.originalSize ?? 0;
    entry.ondata = (error, chunk): void => {
      if (error) throw error;
      unpacked += chunk.length;
    };
    entry.start();
  });
  archive.register(UnzipInflate);
  for (let start = 0; start < bytes.length; start += STEP_BYTES) {
    archive.push(
      bytes.subarray(start, start + STEP_BYTES),
      start + STEP_BYTES >= bytes.length,
    );
    if (Math.max(stated, unpacked) > MAX_UNPACKED_BYTES)
      throw tooLarge('Unpacked, it is', MAX_UNPACKED_BYTES);
  }
}

function cellText(cell: unknown): string {
  return cell instanceof Date
    ? (cell.toJSON()?.slice(0, 10) ?? '')
    : String(cell ?? '');
}

function* rowsOf(data: readonly unknown[][]): IterableIterator<Row> {
  for (const [index, cells] of data.entries())
    yield { cells: cells.map(cellText), line: index + 1 };
}

export async function workbookSheets(bytes: Buffer): Promise<Sheet[]> {
  try {
    checkUnpackedSize(bytes);
    const sheets = await readWorkbook(bytes);
    return sheets.map(({ sheet, data }) => ({
      name: sheet,
      decode: alreadyDecoded,
      rows: () => rowsOf(data),
    }));
  } catch (error) {
    if (error instanceof RefusedFile) throw error;
    throw new RefusedFile(
      'It is a damaged or cut-off workbook, or an archive of other files. Download it again, or unpack it first.',
      { cause: error },
    );
  }
}
