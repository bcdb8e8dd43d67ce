// Everything that keeps the development tools from contacting another host.
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

export const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  // Without this, Expo downloads a debugger and announces itself on the local network.
  EXPO_UNSTABLE_HEADLESS: '1',
};

const DISABLED_CHROMIUM_FEATURES = [
  // These start two more renderer processes for each browser context.
  'PreloadTopChromeWebUI',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxFullPopup',
  'WebUIOmniboxPopup',
  // Chromium reads only the last --disable-features flag, so Playwright's entries are repeated.
  'AimEnabled',
  'AvoidCorsURLLoaderRestartOnRedirect',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsFirstBalancedModeAutoEnable',
  'HttpsUpgrades',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
  'SuppressFullscreenFromUnfocusedView',
  'ThirdPartyStoragePartitioning',
];

export const CHROMIUM_ARGUMENTS = [
  `--disable-features=${DISABLED_CHROMIUM_FEATURES.join()}`,
  '--disable-background-networking',
  '--disable-component-update',
  '--no-proxy-server',
  '--host-resolver-rules=MAP *.localhost 127.0.0.1, MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
];

/**
 * Google's auth library queries the cloud metadata server even with detection off, so the query is
 * sent to the Auth emulator, which answers 404.
 */
export function redirectMetadataRequests() {
  process.env.METADATA_SERVER_DETECTION = 'none';
  process.env.GCE_METADATA_HOST = process.env.FIREBASE_AUTH_EMULATOR_HOST;
}

/** Writes a Firebase CLI configuration that fetches nothing, and returns the CLI's environment. */
export async function prepareOfflineFirebaseCli(configDirectory) {
  const storeDirectory = path.join(configDirectory, 'configstore');
  await mkdir(storeDirectory, { recursive: true });
  await writeFile(
    path.join(storeDirectory, 'firebase-tools.json'),
    JSON.stringify({ motd: { fetched: Date.now() }, usage: false }),
  );
  return {
    XDG_CONFIG_HOME: configDirectory,
    NO_UPDATE_NOTIFIER: '1',
    npm_config_offline: 'true',
    // Function discovery otherwise starts an HTTP server on every interface.
    FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
  };
}
