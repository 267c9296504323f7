// Adds the service worker and compressed copies to the exported web app.
import { readFileSync, readdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { brotliCompressSync, constants } from 'node:zlib';
import { generateSW } from 'workbox-build';
import {
  BUILD,
  HASHED_NAME,
  SETTINGS_SLOT,
} from '../server/platform/webApp.js';

const LARGEST_FILE_BYTES = 20 * 1024 * 1024;

const { warnings } = await generateSW({
  globDirectory: BUILD,
  globPatterns: ['**/*'],
  globIgnores: ['metadata.json'],
  maximumFileSizeToCacheInBytes: LARGEST_FILE_BYTES,
  dontCacheBustURLsMatching: HASHED_NAME,
  manifestTransforms: [
    entries => ({
      manifest: entries.map(entry =>
        entry.url === 'index.html'
          ? { ...entry, revision: entry.revision + SETTINGS_SLOT }
          : entry,
      ),
    }),
  ],
  // Every screen, and the bare address that the server prints. Never the API.
  navigateFallback: 'index.html',
  navigateFallbackAllowlist: [/^\/app\//, /^\/(app)?$/],
  // The first visit can then lose its network without a reload in between.
  clientsClaim: true,
  swDest: path.join(BUILD, 'sw.js'),
  inlineWorkboxRuntime: true,
  sourcemap: false,
});
// A file left out would be missed only at a door with no network.
if (warnings.length > 0) throw new Error(warnings.join('\n'));

readdirSync(BUILD, { recursive: true })
  .filter(file => HASHED_NAME.test(file) && /\.(js|css|wasm|ttf)$/.test(file))
  .map(file => path.join(BUILD, file))
  .forEach(file => {
    // The best quality is slow, and worth it for what a first visit waits for.
    const quality = /index-|icons/.test(file) ? 11 : 9;
    const params = { [constants.BROTLI_PARAM_QUALITY]: quality };
    writeFileSync(
      `${file}.br`,
      brotliCompressSync(readFileSync(file), { params }),
    );
  });
