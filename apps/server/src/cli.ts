import { getRootMessage } from './error-causes';
import { createProgram } from './operator/program';

try {
  await createProgram(process.env, (text) => process.stdout.write(text)).parseAsync();
} catch (error) {
  console.error(`error: ${getRootMessage(error)}`);
  process.exitCode = 1;
}
