/** Builds each part whose sources have changed. Name parts to build only those. */
import { resolve } from 'node:path';
import { pages } from './pages';
import { buildIfStale, ROOT } from './part';
import { server } from './server';
import { web } from './web';
import { widget } from './widget';

const named = process.argv.slice(2);
const distDir = resolve(ROOT, process.env.ASSETS_DIR ?? 'dist');

for (const part of [server, pages, widget, web]) {
  if (named.length === 0 || named.includes(part.name)) await buildIfStale(part, distDir);
}
