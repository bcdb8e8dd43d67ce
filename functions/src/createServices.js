import { SYSTEM_ACTOR } from '@dasti/domain/actor';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

/**
 * The `context` of jobs and sweep steps. A command's context adds `user`, `runnerProfile` and its
 * own `actor`. `getBucket` is asynchronous so that the storage SDK stays out of a cold start.
 * `gateway` and `notifier` are null when the deployment has none.
 */
export function createServices({
  app,
  gateway = null,
  notifier = null,
  mailer,
  getBucket,
  clock,
  settings,
  logger,
}) {
  return {
    db: getFirestore(app),
    auth: getAuth(app),
    actor: SYSTEM_ACTOR,
    gateway,
    notifier,
    mailer,
    getBucket,
    clock,
    settings,
    logger,
  };
}
