import { readFile, writeFile } from 'node:fs/promises';

import { generateSW } from 'workbox-build';

const REGISTRATION = `<script>addEventListener('load', () => navigator.serviceWorker?.register('/sw.js'))</script>`;

/** Only a build registers the worker: under the dev server it would go on serving old code. */
export async function addServiceWorker(folder: string) {
  const page = `${folder}/index.html`;
  await writeFile(
    page,
    (await readFile(page, 'utf8')).replace('</body>', `${REGISTRATION}</body>`),
  );

  const { count, size, warnings } = await generateSW({
    swDest: `${folder}/sw.js`,
    globDirectory: folder,
    globPatterns: ['**/*'],
    // Workbox's own list leaves out node_modules, which is where Expo puts the icon fonts.
    globIgnores: ['**/*.map', 'metadata.json'],
    maximumFileSizeToCacheInBytes: 20_000_000,
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}[.@]/,
    navigateFallback: '/index.html',
    // With no skipWaiting, an update waits for open tabs to close, so none loses its lazy chunks.
    clientsClaim: true,
    cleanupOutdatedCaches: true,
    inlineWorkboxRuntime: true,
    mode: 'production',
    sourcemap: false,
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
  console.log(`Kept for offline use: ${count} files, ${(size / 1e6).toFixed(1)} MB`);
}
