import { lastFullMonth } from '@villa/domain/months';
import type { Context } from '../context';
import {
  RefusedFile,
  decodedRows,
  findTable,
  garbled,
  looksGarbled,
  openingRows,
  tooLarge,
  type Decode,
  type FileContents,
  type Sheet,
  type Table,
} from '../tables';
import { feedTable, parseFeedReply } from './feed-reply';
import { isDealHeader } from './reading/columns';
import { readDeals, type Reading } from './reading/read-deals';
import { WHAT_TO_DOWNLOAD, notRecognised } from './reading/refusals';
import type { SourceReport } from './report';
import { storeReadings } from './store-reading';

export interface ContentsOptions {
  /** Replace stored deals even with a download that looks older. */
  force?: boolean;
  /** Only the demo passes this. */
  allowSample?: boolean;
}

const MAX_REPLY_BYTES = 16 * 1024 * 1024;

async function readSavedReply(
  context: Context,
  markup: string,
  decode: Decode,
): Promise<Reading | null> {
  if (markup.length > MAX_REPLY_BYTES)
    throw tooLarge('For a reply of the feed, it is', MAX_REPLY_BYTES);
  const reply = await parseFeedReply(decode(markup));
  if (reply.kind === 'error') {
    const cause = reply.code
      ? `the feed answered with error ${reply.code}, ${reply.message}`
      : reply.message;
    throw new RefusedFile(`It holds no deals: ${cause}. ${WHAT_TO_DOWNLOAD}`);
  }
  const { items, totalCount } = reply;
  const reading =
    items.length > 0
      ? readDeals(feedTable(items), lastFullMonth(context.now()), 'feed')
      : null;
  if (items.length !== totalCount) {
    throw new RefusedFile(
      `It is cut off: it holds ${items.length} of the answer’s ${totalCount} rows. Ask the feed again with numOfRows=${totalCount}, or run villa refresh.`,
    );
  }
  return reading;
}

async function importReferenceSheets(
  context: Context,
  sheets: readonly Sheet[],
  force: boolean,
): Promise<SourceReport[]> {
  const { importReference, isReferenceHeader } = await import('../reference');
  const reports: SourceReport[] = [];
  for (const table of tablesIn(sheets, isReferenceHeader)) {
    const report = await importReference(
      context.store,
      { header: table.header, rows: decodedRows(table) },
      { force },
    );
    reports.push({ kind: 'reference', ...report });
  }
  if (reports.length > 0) return reports;
  const opening = sheets.flatMap((sheet) => [...openingRows(sheet)].flat());
  throw opening.some(looksGarbled) ? garbled() : notRecognised();
}

function tablesIn(
  sheets: readonly Sheet[],
  isHeader: (cells: readonly string[]) => boolean,
): Table[] {
  return sheets.flatMap((sheet) => findTable(sheet, isHeader) ?? []);
}

/** Recognises what a file holds and imports it. Nothing is stored until all its deals have been read. */
export async function importContents(
  context: Context,
  contents: FileContents,
  { force = false, allowSample = false }: ContentsOptions,
): Promise<SourceReport[]> {
  if ('markup' in contents) {
    const reading = await readSavedReply(
      context,
      contents.markup,
      contents.decode,
    );
    return reading
      ? storeReadings(context, [reading], force)
      : [{ kind: 'empty', changed: false }];
  }
  const tables = tablesIn(contents.sheets, isDealHeader);
  if (tables.length === 0)
    return importReferenceSheets(context, contents.sheets, force);
  const readings = tables.map((table) =>
    readDeals(table, lastFullMonth(context.now()), 'download'),
  );
  if (!allowSample && readings.some(({ isSample }) => isSample)) {
    throw new RefusedFile(
      `It holds generated sample deals, which never mix with real ones. ${WHAT_TO_DOWNLOAD}`,
    );
  }
  return storeReadings(context, readings, force);
}
