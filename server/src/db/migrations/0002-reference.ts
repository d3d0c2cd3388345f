import type { SchemaModule } from 'kysely';

export async function createReferenceTables(
  schema: SchemaModule,
): Promise<void> {
  void schema;
}
