import { MINUTE_MS } from '@dasti/domain/durations';
import { DomainError } from '@dasti/domain/errors';
import { email as emailSchema } from '@dasti/domain/fields/email';
import { DEFAULT_LANGUAGE, LANGUAGES } from '@dasti/domain/languages';
import {
  BACKUP_CODE_LENGTH,
  MAX_SIGN_IN_ATTEMPTS,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_TTL_MS,
  SIGN_IN_RESEND_DELAY_MS,
} from '@dasti/domain/limits';
import * as z from 'zod/mini';
import { describeError } from '../core/describeError.js';
import { runTransaction } from '../core/unitOfWork.js';
import { createI18n } from '../i18n/createI18n.js';
import en from './locales/en.js';
import hi from './locales/hi.js';
import { BACKUP_CODE_TTL_MS, formatBackupCode, listUnexpiredBackupCodes } from './backupCodes.js';
import { generateCode, getCodePath, hashCode } from './signInCodes.js';
import {
  buildCounterKeys,
  checkSignInLimits,
  CODE_REQUEST_LIMITS,
  readSignInCounters,
} from './signInLimits.js';

/** Apart from the other translations, whose date formatters would slow this cold start. */
const i18n = createI18n({ en: { signIn: en }, hi: { signIn: hi } });

/** `expiresAt` is a Date because Firestore's TTL policy acts only on timestamps. */
function saveCodeRecord(unit, codePath, fields) {
  unit.set(codePath, { ...fields, expiresAt: new Date(unit.now + BACKUP_CODE_TTL_MS) });
}

function isAwaitingUse(issuedCode, now) {
  return issuedCode !== null && issuedCode.redemptionHash === null && now < issuedCode.expiresAt;
}

/** Stores the new code and counts the request. Only a resend gets a backup code. */
function issueCode(context, { codePath, counterKeys, codeHash, backupCodeHash, language }) {
  return runTransaction(context, async (unit) => {
    const record = await unit.get(codePath);
    if (record?.resendAt && unit.now < record.resendAt) {
      throw new DomainError('resend_too_soon', {
        resendAt: record.resendAt,
        expiresAt: record.issuedCode.expiresAt,
      });
    }
    const counters = await checkSignInLimits(unit, CODE_REQUEST_LIMITS, counterKeys);
    counters.forEach((counter) => counter.increment());

    const replacedCode = record?.issuedCode ?? null;
    const isResend = isAwaitingUse(replacedCode, unit.now);
    const backupCodes = listUnexpiredBackupCodes(record, unit.now);
    if (isResend) {
      backupCodes.push({
        codeHash: backupCodeHash,
        language,
        expiresAt: unit.now + BACKUP_CODE_TTL_MS,
        redemptionHash: null,
      });
    }
    const resendAt = unit.now + SIGN_IN_RESEND_DELAY_MS;
    const expiresAt = unit.now + SIGN_IN_CODE_TTL_MS;
    saveCodeRecord(unit, codePath, {
      issuedCode: {
        codeHash,
        language,
        expiresAt,
        attemptsLeft: MAX_SIGN_IN_ATTEMPTS,
        redemptionHash: null,
      },
      backupCodes,
      resendAt,
    });
    return { resendAt, expiresAt, replacedCode, isResend };
  });
}

/** Reverts `issueCode`, so that a mail failure costs neither a request nor the previous code. */
function revokeCode(context, { codePath, counterKeys, codeHash, backupCodeHash, replacedCode }) {
  return runTransaction(context, async (unit) => {
    const record = await unit.get(codePath);
    if (record?.issuedCode?.codeHash !== codeHash) return;
    const backupCodes = record.backupCodes.filter((entry) => entry.codeHash !== backupCodeHash);
    saveCodeRecord(unit, codePath, { issuedCode: replacedCode, backupCodes, resendAt: null });
    const counters = await readSignInCounters(unit, CODE_REQUEST_LIMITS, counterKeys);
    // The source's count stays, so that undeliverable addresses cannot flood the mail server.
    counters.emailAndSource.decrement();
    counters.email.decrement();
  });
}

async function sendCodeMail({ mailer }, { email, language, code, backupCode }) {
  const t = i18n.getFixedT(language);
  const paragraphs = [t('signIn:body', { code, minutes: SIGN_IN_CODE_TTL_MS / MINUTE_MS })];
  if (backupCode) {
    const minutes = BACKUP_CODE_TTL_MS / MINUTE_MS;
    paragraphs.push(t('signIn:backupCode', { code: formatBackupCode(backupCode), minutes }));
  }
  await mailer.send({
    to: email,
    subject: t('signIn:subject'),
    text: [...paragraphs, t('signIn:warning')].join('\n\n'),
  });
}

/** Reads no account record, so neither the reply nor its timing shows who has an account. */
export const requestCode = {
  isPublic: true,
  input: z.object({ email: emailSchema, language: z.nullish(z.enum(LANGUAGES, 'invalid')) }),
  async run(context, { email, language: requestedLanguage }) {
    const language = requestedLanguage ?? DEFAULT_LANGUAGE;
    const code = generateCode(SIGN_IN_CODE_LENGTH);
    const backupCode = generateCode(BACKUP_CODE_LENGTH);
    const request = {
      codePath: getCodePath(context.settings, email),
      counterKeys: buildCounterKeys(context, email),
      codeHash: hashCode(context.settings, { email, code }),
      backupCodeHash: hashCode(context.settings, { email, code: backupCode }),
      language,
    };
    const { resendAt, expiresAt, replacedCode, isResend } = await issueCode(context, request);
    try {
      await sendCodeMail(context, {
        email,
        language,
        code,
        backupCode: isResend ? backupCode : null,
      });
    } catch (error) {
      context.logger.error('Sign-in code mail failed', { error: describeError(error) });
      await revokeCode(context, { ...request, replacedCode });
      throw new DomainError('mail_failed');
    }
    return { resendAt, expiresAt };
  },
};
