import type { SchemaModule } from 'kysely';

export async function createInterestTables(
  schema: SchemaModule,
): Promise<void> {
  void schema;
}
