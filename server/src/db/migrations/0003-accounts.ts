import type { ColumnDefinitionBuilder, SchemaModule } from 'kysely';

const required = (column: ColumnDefinitionBuilder): ColumnDefinitionBuilder =>
  column.notNull();
const zero = (column: ColumnDefinitionBuilder): ColumnDefinitionBuilder =>
  column.notNull().defaultTo(0);
const user = (column: ColumnDefinitionBuilder): ColumnDefinitionBuilder =>
  column.notNull().references('users.id').onDelete('cascade');

export async function createAccountsTables(
  schema: SchemaModule,
): Promise<void> {
  await schema
    .createTable('users')
    .addColumn('id', 'text', (column) => column.primaryKey())
    .addColumn('email', 'text', (column) => column.unique())
    .addColumn('phone', 'text', (column) => column.unique())
    .addColumn('display_name', 'text', (column) =>
      column.notNull().defaultTo(''),
    )
    .addColumn('is_lister', 'integer', zero)
    .addColumn('is_moderator', 'integer', zero)
    .addColumn('gender', 'text', (column) =>
      column.notNull().defaultTo('unstated'),
    )
    .addColumn('workplace_lat', 'double precision')
    .addColumn('workplace_lng', 'double precision')
    .addColumn('workplace_label', 'text')
    .addColumn('interest_regions', 'text', (column) =>
      column.notNull().defaultTo('[]'),
    )
    .addColumn('interest_themes', 'text', (column) =>
      column.notNull().defaultTo('[]'),
    )
    .addColumn('push_token', 'text')
    .addColumn('notify_opt_in', 'integer', zero)
    .addColumn('reward_points', 'integer', zero)
    .addColumn('created_at', 'text', required)
    .execute();

  await schema
    .createTable('sessions')
    .addColumn('token_hash', 'text', (column) => column.primaryKey())
    .addColumn('user_id', 'text', user)
    .addColumn('expires_at', 'text', required)
    .execute();

  await schema
    .createTable('sign_in_codes')
    .addColumn('id', 'text', (column) => column.primaryKey())
    .addColumn('address_hash', 'text', required)
    .addColumn('caller_hash', 'text', required)
    .addColumn('code_hash', 'text', required)
    .addColumn('tries_left', 'integer', required)
    .addColumn('created_at', 'text', required)
    .execute();

  await schema
    .createTable('notices')
    .addColumn('user_id', 'text', user)
    .addColumn('id', 'text', required)
    .addColumn('kind', 'text', required)
    .addColumn('title', 'text', required)
    .addColumn('body', 'text', required)
    .addColumn('is_read', 'integer', zero)
    .addColumn('created_at', 'text', required)
    .addPrimaryKeyConstraint('notices_key', ['user_id', 'id'])
    .execute();

  for (const [table, column] of [
    ['sessions', 'user_id'],
    ['sessions', 'expires_at'],
    ['sign_in_codes', 'address_hash'],
    ['sign_in_codes', 'caller_hash'],
    ['sign_in_codes', 'created_at'],
  ] as const) {
    await schema
      .createIndex(`${table}_by_${column}`)
      .on(table)
      .column(column)
      .execute();
  }
}
