import { fileURLToPath } from 'node:url';
import { build } from 'vite';

const CONFIG_PATHS = ['../../../dev/browser/vite.config.js', '../../../newsroom/vite.config.js'];

/** Makes production builds of the app's browser entry and of the newsroom. */
export default async function buildClients() {
  for (const configPath of CONFIG_PATHS) {
    await build({
      configFile: fileURLToPath(new URL(configPath, import.meta.url)),
      logLevel: 'error',
    });
  }
}
