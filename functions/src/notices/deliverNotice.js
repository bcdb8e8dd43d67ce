import { DAY_MS } from '@dasti/domain/durations';
import { readRecord } from '../core/records.js';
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

export async function sendNoticeMail(context, notice) {
  const { db, mailer, settings } = context;
  if (isDeliveryTimedOut(context, notice.createdAt)) return;
  const user = await readRecord(db.doc(`users/${notice.userId}`));
  // An erasure removes the address.
  if (!user?.email) return;

  const t = await readUserTranslator(context, user);
  await mailer.send({ to: user.email, ...composeMail(notice, settings, t) });
}

/** Finishes the mail jobs that release 1.0.0 stored, whose payload only names the notice. */
export async function mailNotice(context, { noticeId }) {
  const notice = await readRecord(context.db.doc(`notices/${noticeId}`));
  if (notice) await sendNoticeMail(context, notice);
}
