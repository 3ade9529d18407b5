import { buildApp } from './app';
import { parseConfig, productionConfigSchema } from './config';
import { getRootMessage } from './error-causes';
import { createModelExaminer } from './grading/model-examiner';
import { migrateDatabase } from './migrate';

try {
  const config = parseConfig(productionConfigSchema, process.env);
  await migrateDatabase(config.DATABASE_URL);
  const app = await buildApp({ config, examiner: createModelExaminer(config) });
  // Closing finishes requests and mail in progress. A second signal ends the process at once.
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void app.close());
  await app.listen({ host: config.HOST, port: config.PORT });
} catch (error) {
  console.error(`The server did not start. ${getRootMessage(error)}`);
  process.exitCode = 1;
}
