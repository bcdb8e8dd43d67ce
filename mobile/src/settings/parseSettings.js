// Checked without zod, which would add about 100 KB to what loads before the first screen.
const SETTING_FORMATS = {
  EXPO_PUBLIC_FIREBASE_API_KEY: [/^[\w-]+$/, 'a Firebase web API key'],
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: [/^[a-z][a-z0-9-]{4,28}[a-z0-9]$/, 'a Firebase project ID'],
  EXPO_PUBLIC_FUNCTIONS_URL: [/^https:\/\/[a-z0-9.-]+(:\d+)?(\/[\w./-]*)?$/, 'an https:// URL'],
  EXPO_PUBLIC_SUPPORT_EMAIL: [/^[\w.+-]+@[\w-]+(\.[\w-]+)+$/, 'an e-mail address'],
};

/** Returns the app's settings, or throws an error that names every invalid variable. */
export function parseSettings(environment) {
  const problems = Object.entries(SETTING_FORMATS).flatMap(([name, [pattern, expectation]]) => {
    const value = environment[name];
    if (!value?.trim()) return [`${name} is missing`];
    return pattern.test(value) ? [] : [`${name} must be ${expectation}`];
  });
  if (problems.length > 0) {
    throw new Error(`Invalid settings: ${problems.join('; ')}. See mobile/.env.example.`);
  }
  return {
    firebaseOptions: {
      apiKey: environment.EXPO_PUBLIC_FIREBASE_API_KEY,
      projectId: environment.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    },
    functionsUrl: environment.EXPO_PUBLIC_FUNCTIONS_URL.replace(/\/+$/, ''),
    supportEmail: environment.EXPO_PUBLIC_SUPPORT_EMAIL,
  };
}
