import { once } from 'node:events';
import { createServer } from 'node:http';
import path from 'node:path';
import sirv from 'sirv';

const PREVIEW_DIRECTORY = path.join(import.meta.dirname, '../../dev/dist');

/** Serves the output of `npm run build:preview` on a free loopback port. */
export async function startPreviewServer() {
  const serveFile = sirv(PREVIEW_DIRECTORY);
  // Chromium asks for an icon by itself, and would log its absence as a page error.
  const server = createServer((request, response) =>
    request.url === '/favicon.ico' ? response.writeHead(204).end() : serveFile(request, response),
  ).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return { url: `http://127.0.0.1:${server.address().port}/`, close: () => server.close() };
}
