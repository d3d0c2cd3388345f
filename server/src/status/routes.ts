import type { Health } from '@villa/domain/api/health';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../context';

export function addStatusRoutes(app: FastifyInstance, context: Context): void {
  app.get(
    '/health',
    {
      config: { access: 'public', rateLimit: false },
      schema: { summary: 'Whether the server is well' },
    },
    (): Health => ({
      status: 'ok',
      sample: context.sample,
      refreshError: null,
    }),
  );
}
