import { DAY_MS } from '@dasti/domain/durations';
import { toRecord } from '../core/records.js';
import { readUserTranslator } from '../i18n/translate.js';

/** Retries end after this long, as for a mailbox that no longer exists. The inbox keeps the notice. */
const DELIVERY_TIMEOUT_MS = 7 * DAY_MS;

function isDeliveryTimedOut({ clock }, createdAt) {
  return clock.now() > createdAt + DELIVERY_TIMEOUT_MS;
}

export async function pushNotice(context, { userId, kind, taskId, createdAt }) {
  if (isDeliveryTimedOut(context, createdAt)) return;
  await context.notifier?.notify(userId, kind, taskId);
}

function composeMail({ kind, taskId, params }, { appUrl, supportEmail }, t) {
  const title = t(`notices:${kind}.title`);
  const url = new URL(taskId ? `/tasks/${taskId}` : '/', appUrl).href;
  return {
    subject: t(taskId ? 'mail:taskSubject' : 'mail:subject', { title, ...params }),
    text: [
      t(`notices:${kind}.body`, params),
      t('mail:openLink', { url }),
      t('mail:footer', { supportEmail }),
    ].join('\n\n'),
  };
}

export async function mailNotice(context, { noticeId, userId }) {
  const { db, mailer, settings } = context;
  const snapshots = await db.getAll(db.doc(`notices/${noticeId}`), db.doc(`users/${userId}`));
  const [notice, user] = snapshots.map(toRecord);
  // An erasure removes the notice and the address.
  if (!notice || !user?.email || isDeliveryTimedOut(context, notice.createdAt)) return;

  const t = await readUserTranslator(context, user);
  await mailer.send({ to: user.email, ...composeMail(notice, settings, t) });
}
