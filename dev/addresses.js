// Imported by the dev app as well as by Node, so it uses no Node API.
import { FUNCTIONS_REGION } from '@dasti/domain/callables';

/** The `demo-` prefix tells the Firebase tools that no real project exists. */
export const DEV_PROJECT_ID = 'demo-dasti';

export const DEV_FIREBASE_OPTIONS = { apiKey: 'emulator', projectId: DEV_PROJECT_ID };

export const LOOPBACK_HOST = '127.0.0.1';

/** A stack takes consecutive ports in this order, so the app derives them from its own address. */
export const SERVER_NAMES = [
  'app',
  'devPage',
  'auth',
  'firestore',
  'functions',
  'bucket',
  'smtp',
  'firestoreWebsocket',
  'hub',
  'logging',
  'eventarc',
  'tasks',
];

export function getPorts(basePort) {
  return Object.fromEntries(SERVER_NAMES.map((name, offset) => [name, basePort + offset]));
}

export function getUrls({ host, basePort }) {
  const ports = getPorts(basePort);
  return {
    app: `http://${host}:${ports.app}`,
    devPage: `http://${host}:${ports.devPage}`,
    auth: `http://${host}:${ports.auth}`,
    bucket: `http://${host}:${ports.bucket}`,
    functions: `http://${host}:${ports.functions}/${DEV_PROJECT_ID}/${FUNCTIONS_REGION}`,
  };
}

/** Browsers resolve `*.localhost` to loopback, and keep a separate session for each origin. */
export function getAppUrlsByRole({ basePort }) {
  const { app: port } = getPorts(basePort);
  const roles = ['advocate', 'runner', 'operator'];
  return Object.fromEntries(roles.map((role) => [role, `http://${role}.localhost:${port}`]));
}

/** Returns the loopback address for `localhost` and its subdomains, and any other host unchanged. */
export function resolveLocalhost(host) {
  return /(^|\.)localhost$/.test(host) ? LOOPBACK_HOST : host;
}
