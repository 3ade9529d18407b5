import { join } from 'node:path';
import { buildServer } from './build-server';

const outputDirectory = join(import.meta.dirname, '../dist');
await buildServer(outputDirectory);
console.log(`Built the server in ${outputDirectory}`);
