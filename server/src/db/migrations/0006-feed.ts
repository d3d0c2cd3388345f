import type { SchemaModule } from 'kysely';

export async function createFeedTables(schema: SchemaModule): Promise<void> {
  void schema;
}
