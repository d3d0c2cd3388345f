import { once } from 'node:events';
import { addRoutes, createApp } from '../http/app';
import { withContext } from './with-context';

export function runServe(
  _paths: string[],
  { printCodes = false }: { printCodes?: boolean },
): Promise<void> {
  return withContext(async (opened) => {
    const context = { ...opened, printCodes };
    const app = await addRoutes(createApp(context, { level: 'warn' }), context);
    const address = await app.listen({
      port: context.settings.port,
      host: context.settings.host,
    });
    context.print(`Open ${address}/app/`);
    await Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
    await app.close();
  });
}
