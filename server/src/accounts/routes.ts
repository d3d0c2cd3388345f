import type { FastifyInstance } from 'fastify';
import type { Context } from '../context';

export function addAccountsRoutes(
  app: FastifyInstance,
  context: Context,
): void {
  void [app, context];
}
