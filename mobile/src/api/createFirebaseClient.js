import { initializeApp } from 'firebase/app';
import * as authSdk from 'firebase/auth';
import { getFunctions, httpsCallableFromURL } from 'firebase/functions';
import { AppError } from './AppError';
import { authPersistence } from './authPersistence';

/** Our functions put their error code in `details`. Any other failure never reached them. */
function throwAppError(cause) {
  const { code = 'unreachable', ...details } = cause.details ?? {};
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
