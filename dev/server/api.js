import { closeOnSignal, runProgram } from '@askaround/backend/src/core/program.js';
import { startDevApi } from './startDevApi.js';

await runProgram(async (env) => closeOnSignal(await startDevApi(env)));
