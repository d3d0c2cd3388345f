import type { SchemaModule } from 'kysely';

export async function createInterestTables(
  schema: SchemaModule,
): Promise<void> {
  await schema
    .createTable('interest_events')
    .addColumn('user_id', 'text', (column) =>
      column.notNull().references('users.id').onDelete('cascade'),
    )
    .addColumn('month', 'text', (column) => column.notNull())
    .addColumn('region_code', 'text', (column) => column.notNull())
    .addPrimaryKeyConstraint('interest_events_key', [
      'user_id',
      'month',
      'region_code',
    ])
    .execute();
  await schema
    .createIndex('interest_events_by_month')
    .on('interest_events')
    .column('month')
    .execute();

  await schema
    .createTable('interest_months')
    .addColumn('month', 'text', (column) => column.primaryKey())
    .addColumn('cells', 'text', (column) => column.notNull())
    .execute();
}
