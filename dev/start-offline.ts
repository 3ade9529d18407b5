import { runOfflineApp } from './run-app';

await runOfflineApp();
