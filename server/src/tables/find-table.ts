import { MAX_HEADER_LINE } from './limits';
import {
  RefusedFile,
  cutOff,
  type Decode,
  type Row,
  type Sheet,
} from './sheet';

export interface Table {
  sheetName: string;
  /** The cells above the header that hold text, decoded. */
  notice: string[];
  header: string[];
  /** The rows under the header that are not blank. They can be walked once. */
  rows: Iterable<Row>;
  decode: Decode;
}

function hasText(cell: string): boolean {
  return cell !== '' && /[^ \t]/.test(cell);
}

function* bodyRows(rows: Iterable<Row>, width: number): IterableIterator<Row> {
  let shortRows = 0;
  let lastShortLine = 0;
  for (const row of rows) {
    const { cells, line } = row;
    if (
      row.isUnfinished &&
      cells.length < width &&
      shortRows === 0 &&
      cells.some(hasText)
    )
      throw cutOff(line);
    if (!cells.some(hasText)) continue;
    if (cells.length > width && cells.slice(width).some(hasText)) {
      throw new RefusedFile(
        `Line ${line} has more cells than the header. Put quotation marks around values that hold a separator, or download it again.`,
      );
    }
    // A lone cell is a note. Some programs drop the empty cells at the end of every row.
    lastShortLine = cells.length > 1 && cells.length < width ? line : 0;
    if (lastShortLine > 0) shortRows++;
    yield row;
  }
  if (lastShortLine > 0 && shortRows === 1) throw cutOff(lastShortLine);
}

/** The first rows of a sheet, decoded. */
export function* openingRows(
  sheet: Sheet,
  rows: Iterator<Row> = sheet.rows(),
): IterableIterator<string[]> {
  for (
    let next = rows.next();
    !next.done && next.value.line <= MAX_HEADER_LINE;
    next = rows.next()
  ) {
    yield next.value.cells.map((cell) => sheet.decode(cell).trim());
  }
}

/** The table under the first row that `isHeader` accepts, whatever titles stand above it. */
export function findTable(
  sheet: Sheet,
  isHeader: (cells: readonly string[]) => boolean,
): Table | null {
  const rows = sheet.rows();
  const notice: string[] = [];
  for (const cells of openingRows(sheet, rows)) {
    if (isHeader(cells)) {
      return {
        sheetName: sheet.name,
        notice,
        header: cells,
        rows: bodyRows(rows, cells.length),
        decode: sheet.decode,
      };
    }
    notice.push(...cells.filter(Boolean));
  }
  return null;
}

export function* decodedRows({
  rows,
  decode,
}: Table): IterableIterator<string[]> {
  for (const { cells } of rows) yield cells.map(decode);
}
