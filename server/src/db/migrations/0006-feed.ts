import type { SchemaModule } from 'kysely';

export async function createFeedTables(schema: SchemaModule): Promise<void> {
  await schema
    .createTable('feed_reads')
    .addColumn('deal_type', 'text', (column) => column.notNull())
    .addColumn('month', 'text', (column) => column.notNull())
    .addColumn('province_code', 'text', (column) => column.notNull())
    .addColumn('read_in', 'text', (column) => column.notNull())
    .addColumn('row_count', 'integer', (column) => column.notNull())
    .addPrimaryKeyConstraint('feed_reads_key', [
      'deal_type',
      'month',
      'province_code',
    ])
    .execute();
}
