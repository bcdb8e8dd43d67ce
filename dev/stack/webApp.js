import { execa } from 'execa';
import express from 'express';
import { getPorts } from '../addresses.js';
import { EXPO_ENVIRONMENT } from '../loopback.js';
import { readProjectJson, resolveFromRoot } from './paths.js';
import { startHttpServer } from './startHttpServer.js';

/** Exports the dev app for the web. The export works with any stack. */
export async function exportWebApp(outputDirectory) {
  await execa('expo', ['export', '--platform', 'web', '--output-dir', outputDirectory], {
    cwd: resolveFromRoot('dev/app'),
    env: EXPO_ENVIRONMENT,
    preferLocal: true,
  });
}

/** The production hosting headers, with the stack's servers allowed in place of Google's. */
function readHostingHeaders(stack) {
  const { hosting } = readProjectJson('firebase.json');
  const { headers } = hosting.headers.find(({ source }) => source === '**');
  return Object.fromEntries(
    headers.map(({ key, value }) => [
      key,
      value.replaceAll('https://*.googleapis.com', `http://${stack.host}:*`),
    ]),
  );
}

/** Serves the export in `directory` as Firebase Hosting would, on the app port of `stack`. */
export async function serveWebApp(stack, directory) {
  const headers = readHostingHeaders(stack);
  const app = express()
    .use(express.static(directory, { setHeaders: (response) => response.set(headers) }))
    .use((_request, response) => response.sendFile('index.html', { root: directory, headers }));
  return startHttpServer(app, { port: getPorts(stack.basePort).app, host: stack.bindHost });
}
