import type { SchemaModule } from 'kysely';

export async function createConsultationsTables(
  schema: SchemaModule,
): Promise<void> {
  void schema;
}
