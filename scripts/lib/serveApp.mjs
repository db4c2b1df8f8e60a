import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { build, preview } from 'vite';

/**
 * Makes the browser's production build and serves it on loopback; port 0 takes a free one.
 * `settings` are what the app imports from '@env'.
 */
export const serveApp = async ({ port = 0, settings = {} } = {}) => {
  const outDir = await mkdtemp(join(tmpdir(), 'doubles-web-'));
  const config = {
    configFile: resolve('vite.config.mjs'),
    logLevel: 'error',
    define: { APP_SETTINGS: JSON.stringify(settings) },
    build: { outDir },
    preview: { host: '127.0.0.1', port },
  };
  await build(config);
  const server = await preview(config);
  const stop = async () => {
    await server.close();
    await rm(outDir, { recursive: true });
  };
  return { url: server.resolvedUrls.local[0], stop };
};
