import { MINUTE_MS } from '@dasti/domain/durations';
import { DomainError } from '@dasti/domain/errors';
import { email as emailSchema } from '@dasti/domain/fields/email';
import { DEFAULT_LANGUAGE, LANGUAGES } from '@dasti/domain/languages';
import {
  MAX_SIGN_IN_ATTEMPTS,
  SIGN_IN_CODE_TTL_MS,
  SIGN_IN_RESEND_DELAY_MS,
} from '@dasti/domain/limits';
import * as z from 'zod/mini';
import { describeError } from '../core/describeError.js';
import { runTransaction } from '../core/unitOfWork.js';
import { generateCode, getCodePath, hashCode } from './signInCodes.js';
import {
  buildCounterKeys,
  checkSignInLimits,
  CODE_REQUEST_LIMITS,
  readSignInCounters,
} from './signInLimits.js';

/** `expiresAt` is a Date because Firestore's TTL policy acts only on timestamps. */
function saveCodeRecord(unit, codePath, { issuedCode, resendAt }) {
  unit.set(codePath, { issuedCode, resendAt, expiresAt: new Date(unit.now + SIGN_IN_CODE_TTL_MS) });
}

/** Stores the new code and counts the request. Returns the code that it replaces. */
function issueCode(context, { codePath, counterKeys, codeHash, language }) {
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
      resendAt,
    });
    return { resendAt, expiresAt, replacedCode: record?.issuedCode ?? null };
  });
}

/** Reverts `issueCode`, so that a mail failure costs neither a request nor the previous code. */
function revokeCode(context, { codePath, counterKeys, codeHash, replacedCode }) {
  return runTransaction(context, async (unit) => {
    const record = await unit.get(codePath);
    if (record?.issuedCode?.codeHash !== codeHash) return;
    saveCodeRecord(unit, codePath, { issuedCode: replacedCode, resendAt: null });
    const counters = await readSignInCounters(unit, CODE_REQUEST_LIMITS, counterKeys);
    // The source's count stays, so that undeliverable addresses cannot flood the mail server.
    counters.emailAndSource.decrement();
    counters.email.decrement();
  });
}

/** Imported on use, so that the cold start of verifyCode, which shares this area, omits it. */
async function loadTranslator(language) {
  const { getTranslator } = await import('../i18n/translate.js');
  return getTranslator(language);
}

async function sendCodeMail({ mailer }, { email, code }, t) {
  await mailer.send({
    to: email,
    subject: t('signIn:subject'),
    text: t('signIn:body', { code, minutes: SIGN_IN_CODE_TTL_MS / MINUTE_MS }),
  });
}

/** Reads no account record, so neither the reply nor its timing shows who has an account. */
export const requestCode = {
  isPublic: true,
  input: z.object({ email: emailSchema, language: z.nullish(z.enum(LANGUAGES, 'invalid')) }),
  async run(context, { email, language: requestedLanguage }) {
    const language = requestedLanguage ?? DEFAULT_LANGUAGE;
    const code = generateCode();
    const request = {
      codePath: getCodePath(context.settings, email),
      counterKeys: buildCounterKeys(context, email),
      codeHash: hashCode(context.settings, { email, code }),
      language,
    };
    const [{ resendAt, expiresAt, replacedCode }, t] = await Promise.all([
      issueCode(context, request),
      loadTranslator(language),
    ]);
    try {
      await sendCodeMail(context, { email, code }, t);
    } catch (error) {
      context.logger.error('Sign-in code mail failed', { error: describeError(error) });
      await revokeCode(context, { ...request, replacedCode });
      throw new DomainError('mail_failed');
    }
    return { resendAt, expiresAt };
  },
};
