import { initParser } from 'udsv';
import { MAX_ROW_LENGTH } from './limits';
import {
  RefusedFile,
  cutOff,
  type Decode,
  type Row,
  type Sheet,
} from './sheet';

const SEPARATORS = [',', '\t', ';', '|'];
const SAMPLE_LENGTH = 16_384;
const MAX_LINES_IN_ROW = 50;

function commonestSeparator(text: string): string {
  const sample = text.slice(0, SAMPLE_LENGTH);
  const counts = SEPARATORS.map((separator) => sample.split(separator).length);
  return SEPARATORS[counts.indexOf(Math.max(...counts))] ?? ',';
}

/**
 * Splits one record; null while a quote is open. udsv trusts every row to be as wide as the first,
 * so it is told of no columns and given each record alone, closed by a separator.
 */
function recordSplitter(
  separator: string,
): (record: string) => string[] | null {
  const parser = initParser({
    skip: 0,
    cols: [],
    col: separator,
    row: '\n',
    encl: '"',
    esc: '"',
    trim: false,
  });
  const ending = `${separator}\n`;
  return (record) => {
    const [cells] = parser.stringArrs(record + ending);
    cells?.pop();
    return cells ?? null;
  };
}

/** Where every cell is quoted, only a cut leaves a separator at the end of a line. */
function lacksLastCell(text: string, separator: string): boolean {
  return (
    text.endsWith(`"${separator}`) &&
    !new RegExp(`[${separator}][\\r\\n]`).test(text)
  );
}

function* rowsOf(text: string, separator: string): IterableIterator<Row> {
  const split = recordSplitter(separator);
  const lineEnd = text.includes('\n') ? '\n' : '\r';
  let start = 0;
  let line = 1;
  let linesInRow = 0;
  for (let next = 0; next < text.length;) {
    const found = text.indexOf(lineEnd, next);
    let end = found < 0 ? text.length : found;
    next = end + 1;
    while (end > start && text[end - 1] === '\r') end--;
    if (end - start > MAX_ROW_LENGTH)
      throw new RefusedFile(
        `Line ${line} is over the limit of ${MAX_ROW_LENGTH} characters, so it is not a table.`,
      );
    const cells = split(text.slice(start, end));
    linesInRow++;
    if (cells) {
      if (found < 0 && lacksLastCell(text, separator)) throw cutOff(line);
      yield { cells, line, isUnfinished: found < 0 };
      start = next;
      line += linesInRow;
      linesInRow = 0;
    } else if (next >= text.length && linesInRow === 1) {
      throw cutOff(line);
    } else if (next >= text.length || linesInRow === MAX_LINES_IN_ROW) {
      throw new RefusedFile(
        `A quotation mark on line ${line} is never closed. Mend that line, or download it again.`,
      );
    }
  }
}

/** Text whose cells are parted by commas, tabs, semicolons or bars. */
export function delimitedSheet(text: string, decode: Decode): Sheet {
  const separator = commonestSeparator(text);
  return { name: '', decode, rows: () => rowsOf(text, separator) };
}
