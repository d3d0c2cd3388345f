import type { Insertable } from 'kysely';
import type { Writer } from './store';
import type { Tables } from './tables';

// Both databases cap the parameters of one statement.
const ROWS_PER_STATEMENT = 500;

export async function insertRows<Table extends keyof Tables>(
  tx: Writer,
  table: Table,
  rows: readonly Insertable<Tables[Table]>[],
): Promise<void> {
  for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
    await tx
      .insertInto(table)
      .values(rows.slice(start, start + ROWS_PER_STATEMENT) as never)
      .execute();
  }
}
