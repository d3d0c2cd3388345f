import type { Month } from '@villa/domain/months';
import { RefusedFile, type Table } from '../../tables';
import { wholeMonth, type SourceMonth } from '../cover';
import { ABSENT, dealTypeOfColumns, findColumns } from './columns';
import { checkHousingType } from './housing-type';
import { decodeBuildings } from './names';
import { readNotice } from './notice';
import { RowReader } from './row-reader';
import { monthsOfDownload } from './source-cover';
import { Tally } from './tally';

export interface Reading {
  tally: Tally;
  months: SourceMonth[];
  isSample: boolean;
}

// Beyond a stray typing error, the file has been reformatted and the rest cannot be trusted either.
const UNREADABLE_SHARE = 0.01;

function checkReadable({ skipped, rowsRead, problems }: Tally): void {
  const { unreadable = 0 } = skipped;
  if (
    unreadable <= Math.max(1, rowsRead * UNREADABLE_SHARE) &&
    unreadable < Math.max(1, rowsRead)
  )
    return;
  const first = problems.find(({ message }) =>
    message.startsWith('cannot read'),
  );
  throw new RefusedFile(
    `${unreadable} of its ${rowsRead} rows cannot be read. Line ${first?.line}: ${first?.message}. Write numbers as 31500 or 62.44 and months as 202605, or download it again.`,
  );
}

/** Reads a table of deals up to `lastMonth`, or refuses it. A complete feed answer covers whole districts. */
export function readDeals(
  table: Table,
  lastMonth: Month,
  origin: 'download' | 'feed',
): Reading {
  const columns = findColumns(table.header);
  const notice = readNotice(table.notice);
  checkHousingType(table.header, columns, notice, table.sheetName);
  const tally = new Tally(dealTypeOfColumns(columns));
  const reader = new RowReader(table, columns, lastMonth, tally);
  for (const row of table.rows) reader.add(row);
  checkReadable(tally);
  decodeBuildings(tally.deals, table.decode);
  const months =
    origin === 'feed'
      ? [...tally.months].map(([month, { districts }]) =>
          wholeMonth(tally.dealType, month, districts),
        )
      : monthsOfDownload(tally, notice, columns.contractKind !== ABSENT);
  return { tally, months, isSample: notice.isSample };
}
