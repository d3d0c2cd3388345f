import type { SchemaModule } from 'kysely';

export async function createAccountsTables(
  schema: SchemaModule,
): Promise<void> {
  void schema;
}
