import { readFile, stat } from 'node:fs/promises';
import { delimitedSheet } from './delimited';
import { MAX_FILE_BYTES, tooLarge } from './limits';
import { RefusedFile, type Sheet } from './sheet';
import { textOf, type Text } from './text';

type FileContents = { sheets: Sheet[] } | { markup: Text };

const FILE_FAULTS: Record<string, string> = {
  ENOENT: 'There is no such file or folder.',
  EACCES: 'This user is not allowed to read it.',
  EBUSY: 'Another program has locked it. Close it there first.',
};
const ZIP_MARK = '504b';
const OLD_OFFICE_MARK = 'd0cf11e0';

/** Tells a workbook, delimited text and XML apart by their first bytes. */
async function openBytes(bytes: Buffer): Promise<FileContents> {
  const mark = bytes.toString('hex', 0, 4);
  if (mark === '') throw new RefusedFile('It is empty. Download it again.');
  if (mark.startsWith(`${ZIP_MARK}0`))
    return { sheets: await (await import('./workbook')).workbookSheets(bytes) };
  if (mark === OLD_OFFICE_MARK) {
    throw new RefusedFile(
      'It is an old (XLS) or password-protected workbook. Save it as XLSX or CSV, without a password.',
    );
  }
  const text = textOf(bytes);
  const opening = text.read(0, 1024);
  if (opening.includes('\0'))
    throw new RefusedFile('It is not a CSV, XLSX or XML file.');
  return /^\s*<[?!a-z]/i.test(opening)
    ? { markup: text }
    : { sheets: [delimitedSheet(text)] };
}

async function readBytes(file: string): Promise<Buffer> {
  const details = await stat(file);
  if (details.isDirectory())
    throw new RefusedFile('It is a folder with no file that can be read.');
  if (!details.isFile()) throw new RefusedFile('It is not a regular file.');
  if (details.size > MAX_FILE_BYTES) throw tooLarge('It is', MAX_FILE_BYTES);
  return readFile(file);
}

function explainFault(error: NodeJS.ErrnoException): never {
  if (error instanceof RefusedFile) throw error;
  throw new RefusedFile(
    FILE_FAULTS[error.code ?? ''] ?? `It cannot be opened (${error.code}).`,
  );
}

export async function openFile(file: string): Promise<FileContents> {
  return openBytes(await readBytes(file).catch(explainFault));
}
