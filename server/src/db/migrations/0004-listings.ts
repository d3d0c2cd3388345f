import type { SchemaModule } from 'kysely';

export async function createListingsTables(
  schema: SchemaModule,
): Promise<void> {
  void schema;
}
