import * as z from 'zod/mini';

function createSettingSchema(pattern, expectation) {
  return z
    .string('is missing')
    .check(z.trim(), z.minLength(1, { error: 'is missing', abort: true }))
    .check(z.regex(pattern, `must be ${expectation}`));
}

const environmentSchema = z.object({
  EXPO_PUBLIC_FIREBASE_API_KEY: createSettingSchema(/^[\w-]+$/, 'a Firebase web API key'),
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: createSettingSchema(
    /^[a-z][a-z0-9-]{4,28}[a-z0-9]$/,
    'a Firebase project ID',
  ),
  EXPO_PUBLIC_FUNCTIONS_URL: createSettingSchema(
    /^https:\/\/[a-z0-9.-]+(:\d+)?(\/[\w./-]*)?$/,
    'an https:// URL',
  ),
  EXPO_PUBLIC_SUPPORT_EMAIL: createSettingSchema(z.regexes.email, 'an e-mail address'),
});

/** Returns the app's settings, or throws an error that names every invalid variable. */
export function parseSettings(environment) {
  const { data, error } = environmentSchema.safeParse(environment);
  if (error) {
    const problems = error.issues.map(({ path, message }) => `${path[0]} ${message}`);
    throw new Error(`Invalid settings: ${problems.join('; ')}. See mobile/.env.example.`);
  }
  return {
    firebaseOptions: {
      apiKey: data.EXPO_PUBLIC_FIREBASE_API_KEY,
      projectId: data.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    },
    functionsUrl: data.EXPO_PUBLIC_FUNCTIONS_URL.replace(/\/+$/, ''),
    supportEmail: data.EXPO_PUBLIC_SUPPORT_EMAIL,
  };
}
