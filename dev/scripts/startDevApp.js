/** Starts the app against the in-memory API, with no Go or PostgreSQL. Its data lasts until Ctrl-C. */
import { startMemoryApi } from '../memoryApi/startMemoryApi';
import { seedDatabase } from '../seed/seedDatabase';
import { runScript } from '../stack/prerequisites';
import {
  API_PORT,
  assertPortsAreFree,
  printSummary,
  startBundlers,
  stopOnSignal,
} from './devSession';

runScript(async () => {
  await assertPortsAreFree();
  const api = await startMemoryApi({ port: API_PORT });
  await seedDatabase(api);
  const bundlers = await startBundlers(api.url);
  stopOnSignal([bundlers, api]);
  printSummary({
    'App preview': bundlers.previewUrl,
    'In-memory API': api.url,
    'Metro, for a phone': bundlers.metroUrl,
  });
});
