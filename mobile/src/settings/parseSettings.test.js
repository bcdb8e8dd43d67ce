import { parseSettings } from './parseSettings';

const ENVIRONMENT = {
  EXPO_PUBLIC_FIREBASE_API_KEY: 'example-key',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'demo-dasti',
  EXPO_PUBLIC_FUNCTIONS_URL: 'https://functions.dasti.test/',
  EXPO_PUBLIC_SUPPORT_EMAIL: 'help@dasti.test',
};

test('returns the settings of a valid environment', () => {
  expect(parseSettings(ENVIRONMENT)).toEqual({
    firebaseOptions: { apiKey: 'example-key', projectId: 'demo-dasti' },
    functionsUrl: 'https://functions.dasti.test',
    supportEmail: 'help@dasti.test',
  });
});

test.each(Object.keys(ENVIRONMENT))('names %s when it is missing or blank', (name) => {
  expect(() => parseSettings({ ...ENVIRONMENT, [name]: undefined })).toThrow(`${name} is missing`);
  expect(() => parseSettings({ ...ENVIRONMENT, [name]: ' ' })).toThrow(`${name} is missing`);
});

test.each(Object.keys(ENVIRONMENT))('names %s when it is malformed', (name) => {
  expect(() => parseSettings({ ...ENVIRONMENT, [name]: 'two words' })).toThrow(`${name} must be`);
});

test('refuses a plain http URL', () => {
  expect(() =>
    parseSettings({ ...ENVIRONMENT, EXPO_PUBLIC_FUNCTIONS_URL: 'http://127.0.0.1:5001' }),
  ).toThrow('EXPO_PUBLIC_FUNCTIONS_URL must be an https:// URL');
});
