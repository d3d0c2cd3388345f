import type { SchemaModule } from 'kysely';

export async function createDealsTables(schema: SchemaModule): Promise<void> {
  void schema;
}
