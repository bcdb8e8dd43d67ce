import { fileURLToPath } from 'node:url';
import express from 'express';

const DEV_PAGE_DIRECTORY = fileURLToPath(new URL('devPage', import.meta.url));

/**
 * Serves the dev page, and each method of `targets` as `POST /rpc/<target>/<method>` with a JSON
 * array of arguments. `appUrls` are the only other origins that a browser may call it from.
 */
export function createStandInApp({ targets, appUrls }) {
  const app = express().use(express.static(DEV_PAGE_DIRECTORY));
  app
    .route('/rpc/:target/:method')
    .all(({ headers: { origin } }, response, next) => {
      if (appUrls.includes(origin)) response.set('Access-Control-Allow-Origin', origin);
      response.set('Access-Control-Allow-Headers', 'Content-Type');
      next();
    })
    .options((_request, response) => response.end())
    .post(express.json(), async ({ params, body }, response) => {
      try {
        response.json({ result: await targets[params.target][params.method](...body) });
      } catch (error) {
        response.status(502).json({ errorMessage: error.message });
      }
    });
  return app;
}
