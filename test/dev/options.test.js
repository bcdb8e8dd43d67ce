import { expect, test } from 'vitest';
import { getUrls } from '../../dev/addresses.js';
import { getEmulatorAddresses } from '../../dev/stack/emulatorConfig.js';
import { parseOptions } from '../../dev/stack/parseOptions.js';

const LOOPBACK_INTERFACES = { lo: [{ family: 'IPv4', internal: true, address: '127.0.0.1' }] };
const WIFI_INTERFACES = {
  ...LOOPBACK_INTERFACES,
  wlan0: [
    { family: 'IPv6', internal: false, address: '2001:db8::7' },
    { family: 'IPv4', internal: false, address: '192.0.2.7' },
  ],
};

function listExposedEmulators(options) {
  return Object.entries(getEmulatorAddresses(options))
    .filter(([, { host }]) => host !== '127.0.0.1')
    .map(([name]) => name);
}

test('without --lan every server stays on loopback', () => {
  const options = parseOptions([], WIFI_INTERFACES);

  expect(options).toMatchObject({
    host: '127.0.0.1',
    bindHost: '127.0.0.1',
    expoHostFlag: '--localhost',
  });
  expect(listExposedEmulators(options)).toEqual([]);
});

test('--lan gives a phone addresses on the local network', () => {
  const options = parseOptions(['--lan'], WIFI_INTERFACES);

  expect(options).toMatchObject({ bindHost: '0.0.0.0', expoHostFlag: '--lan' });
  expect(getUrls(options)).toMatchObject({
    app: 'http://192.0.2.7:8100',
    bucket: 'http://192.0.2.7:8105',
    functions: 'http://192.0.2.7:8104/demo-dasti/asia-south1',
  });
});

test('--lan exposes only the emulators that the app calls', () => {
  const options = parseOptions(['--lan'], WIFI_INTERFACES);

  expect(listExposedEmulators(options)).toEqual(['auth', 'firestore', 'functions']);
});

test('--lan without a network says what to do', () => {
  expect(() => parseOptions(['--lan'], LOOPBACK_INTERFACES)).toThrow('Connect to Wi-Fi first.');
});

test.each(['abc', '80', '65530', '8100.5'])('--port %s is refused', (port) => {
  expect(() => parseOptions(['--port', port])).toThrow(
    '--port must be an integer from 1024 to 65524.',
  );
});

test('an unknown flag shows the usage', () => {
  expect(() => parseOptions(['--tunnel'])).toThrow(/--tunnel.*Usage: npm run dev/);
});
