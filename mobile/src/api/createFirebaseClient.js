import { initializeApp } from 'firebase/app';
import * as authSdk from 'firebase/auth';
import { getFunctions, httpsCallableFromURL } from 'firebase/functions';
import { AppError } from './AppError';
import { authPersistence } from './authPersistence';

/** The SDK gives a lost request and an HTTP 500 the same `code`. Only `message` has the status. */
const HTTP_ERROR_PATTERN = /\[[45]\d\d\]$/;

/** Our functions put their error code in `details`. A crashed or overloaded instance sends none. */
function throwAppError(cause) {
  const defaultCode = HTTP_ERROR_PATTERN.test(cause.message) ? 'internal' : 'unreachable';
  const { code = defaultCode, ...details } = cause.details ?? {};
  throw new AppError(code, { details, cause });
}

/** Wraps Firebase Auth and the callable functions. Firestore is larger, and loads separately. */
export function createFirebaseClient({ firebaseOptions, functionsUrl, configureAuth }) {
  const app = initializeApp(firebaseOptions);
  const auth = authSdk.initializeAuth(app, { persistence: authPersistence });
  configureAuth?.(auth, authSdk);
  const functions = getFunctions(app);

  return {
    app,

    async callFunction(name, data) {
      const callable = httpsCallableFromURL(functions, `${functionsUrl}/${name}`);
      const response = await callable(data).catch(throwAppError);
      return response.data;
    },

    /** Resolves to the user's ID. */
    async signIn(customToken) {
      const { user } = await authSdk.signInWithCustomToken(auth, customToken).catch(throwAppError);
      return user.uid;
    },

    signOut: () => authSdk.signOut(auth),

    watchUserId: (onChange) =>
      authSdk.onAuthStateChanged(auth, (user) => onChange(user?.uid ?? null)),

    async getRoleClaim({ forceRefresh }) {
      await auth.authStateReady();
      const token = await auth.currentUser?.getIdTokenResult(forceRefresh).catch(throwAppError);
      return token?.claims.role ?? null;
    },
  };
}
