import { SYSTEM_ACTOR } from '@dasti/domain/actor';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

/**
 * The `context` of jobs and sweep steps. A command's context adds `user`, `runnerProfile` and its
 * own `actor`. `gateway` and `notifier` are null when the deployment has none. `dependencies` are
 * `mailer`, `clock`, `settings`, `logger` and `getBucket`, which loads the storage SDK on first use.
 */
export function createServices({ app, gateway = null, notifier = null, ...dependencies }) {
  return {
    ...dependencies,
    db: getFirestore(app),
    auth: getAuth(app),
    actor: SYSTEM_ACTOR,
    gateway,
    notifier,
  };
}
