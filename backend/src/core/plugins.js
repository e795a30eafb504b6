import { createRequire } from 'node:module';
import { pathToFileURL } from 'node:url';
import { SetupError } from './program.js';

const fromProjectRoot = createRequire(new URL('../../../package.json', import.meta.url));

/** Builds the service from the module that a setting names: its default export takes `env`. */
export async function loadPlugin(setting, env) {
  if (!env[setting]) return undefined;
  try {
    const plugin = await import(pathToFileURL(fromProjectRoot.resolve(env[setting].trim())));
    return await plugin.default(env);
  } catch (error) {
    throw new SetupError(`${setting} could not be loaded: ${error.message.split('\n')[0]}`);
  }
}
