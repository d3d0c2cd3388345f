import { initParser } from 'udsv';
import { MAX_LINE_BYTES } from './limits';
import { RefusedFile, cutOff, type Row, type Sheet } from './sheet';
import type { Text } from './text';

const SEPARATORS = [',', '\t', ';', '|'];
const BLOCK_LENGTH = 16_384;
const MAX_LINES_IN_ROW = 50;

/** The rows of these lines. One whose quotation is still open at the end is left out. */
type Split = (lines: readonly string[]) => string[][];

function commonestSeparator(text: Text): string {
  const sample = text.read(0, BLOCK_LENGTH);
  const counts = SEPARATORS.map((separator) => sample.split(separator).length);
  return SEPARATORS[counts.indexOf(Math.max(...counts))] ?? ',';
}

// udsv trusts all rows to be equally wide. So it is told of no columns, and each line is closed by a separator.
function splitter(separator: string): Split {
  const schema = {
    skip: 0,
    cols: [],
    col: separator,
    row: '\n',
    encl: '"',
    esc: '"',
    trim: false,
  };
  const parser = initParser(schema);
  return (lines) => {
    const rows = parser.stringArrs([...lines, ''].join(`${separator}\n`));
    for (const cells of rows) cells.pop();
    return rows;
  };
}

/** Whole lines, a few at a time, so that a large file is never held as cells. */
function* blocksOf({ bytes, read }: Text): IterableIterator<string[]> {
  const lineEnd = bytes.includes('\n') ? '\n' : '\r';
  for (let start = 0; start < bytes.length;) {
    const found = bytes.indexOf(
      lineEnd,
      Math.min(start + BLOCK_LENGTH, bytes.length - 1),
    );
    const end = found < 0 ? bytes.length : found;
    if (end - start > BLOCK_LENGTH + MAX_LINE_BYTES) {
      throw new RefusedFile(
        `It has a line of over ${MAX_LINE_BYTES / 1024} KB, so it is not a table.`,
      );
    }
    const block = read(start, end);
    yield (lineEnd === '\n' ? block.replaceAll('\r', '') : block).split(
      lineEnd,
    );
    start = end + 1;
  }
}

/** Where every cell is quoted, only a cut leaves a separator at the end of a line. */
function lacksLastCell({ bytes, read }: Text, separator: string): boolean {
  return (
    read(bytes.length - 2) === `"${separator}` &&
    !bytes.includes(`${separator}\n`) &&
    !bytes.includes(`${separator}\r`)
  );
}

function unclosedQuote(line: number): RefusedFile {
  return new RefusedFile(
    `A quotation mark on line ${line} is never closed. Mend that line, or download it again.`,
  );
}

function* rowsOf(text: Text, separator: string): IterableIterator<Row> {
  const split = splitter(separator);
  let line = 1;
  let open: string[] = [];
  for (const lines of blocksOf(text)) {
    const rows = open.length === 0 ? split(lines) : [];
    if (rows.length === lines.length) {
      for (const cells of rows) yield { cells, line: line++ };
      continue;
    }
    // Some cell holds a line break.
    for (const next of lines) {
      if (open.push(next) > MAX_LINES_IN_ROW) throw unclosedQuote(line);
      const [cells] = split([open.join('\n')]);
      if (!cells) continue;
      yield { cells, line };
      line += open.length;
      open = [];
    }
  }
  if (open.length > 0)
    throw open.length === 1 ? cutOff(line) : unclosedQuote(line);
  if (lacksLastCell(text, separator)) throw cutOff(line - 1);
}

/** Text whose cells are parted by commas, tabs, semicolons or bars. */
export function delimitedSheet(text: Text): Sheet {
  const separator = commonestSeparator(text);
  return {
    name: '',
    decode: text.decode,
    lacksLineEnd: !/[\r\n]/.test(text.read(text.bytes.length - 1)),
    rows: () => rowsOf(text, separator),
  };
}
