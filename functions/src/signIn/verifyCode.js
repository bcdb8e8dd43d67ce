import { randomUUID } from 'node:crypto';
import { DomainError } from '@dasti/domain/errors';
import { convertParserToField } from '@dasti/domain/fields/createField';
import { email as emailSchema } from '@dasti/domain/fields/email';
import { parseBackupCode, parseSignInCode } from '@dasti/domain/fields/parseSignInCode';
import { BACKUP_CODE_LENGTH } from '@dasti/domain/limits';
import * as z from 'zod/mini';
import { syncAuthUser } from '../account/syncAuthUser.js';
import { createUser, findUserIdByEmail } from '../account/userStore.js';
import { idSchema } from '../core/schemas.js';
import { runTransaction } from '../core/unitOfWork.js';
import { listUnexpiredBackupCodes } from './backupCodes.js';
import { areHashesEqual, getCodePath, hashCode, hashRedemption } from './signInCodes.js';
import { buildCounterKeys, checkSignInLimits, INCORRECT_CODE_LIMITS } from './signInLimits.js';

const codeSchema = convertParserToField((text) => {
  const backupCode = parseBackupCode(text);
  return backupCode.issue ? parseSignInCode(text) : backupCode;
});

/** A redeemed code matches only a repeat of the request that redeemed it, as after a lost reply. */
function matchesIssuedCode(settings, request, { codeHash, redemptionHash }) {
  return redemptionHash
    ? areHashesEqual(hashRedemption(settings, request), redemptionHash)
    : areHashesEqual(hashCode(settings, request), codeHash);
}

/** A redeemed code is refused as a missing one is, so that no reply shows who has signed in. */
function buildRefusal({ redemptionHash }, attemptsLeft) {
  if (redemptionHash) return new DomainError('code_expired');
  if (attemptsLeft === 0) return new DomainError('code_attempts_exhausted');
  return new DomainError('code_incorrect', { attemptsLeft });
}

/** Resolves to `{ language }` or `{ refusal }`. Throwing would roll back the count of an attempt. */
async function redeemSignInCode(context, unit, request) {
  const { settings } = context;
  const codePath = getCodePath(settings, request.email);
  const issuedCode = (await unit.get(codePath))?.issuedCode;
  if (!issuedCode || unit.now >= issuedCode.expiresAt) throw new DomainError('code_expired');
  if (issuedCode.attemptsLeft === 0) throw buildRefusal(issuedCode, 0);
  const counterKeys = buildCounterKeys(context, request.email);
  const counters = await checkSignInLimits(unit, INCORRECT_CODE_LIMITS, counterKeys);

  if (!matchesIssuedCode(settings, request, issuedCode)) {
    const attemptsLeft = issuedCode.attemptsLeft - 1;
    unit.update(codePath, { 'issuedCode.attemptsLeft': attemptsLeft });
    counters.forEach((counter) => counter.increment());
    return { refusal: buildRefusal(issuedCode, attemptsLeft) };
  }
  unit.update(codePath, {
    'issuedCode.redemptionHash': hashRedemption(settings, request),
    backupCodes: [],
    resendAt: null,
  });
  return { language: issuedCode.language };
}

/** The other backup codes stay valid, because the owner may be unable to request a new one. */
async function redeemBackupCode({ settings }, unit, request) {
  const codePath = getCodePath(settings, request.email);
  const backupCodes = listUnexpiredBackupCodes(await unit.get(codePath), unit.now);
  const index = backupCodes.findIndex((entry) => matchesIssuedCode(settings, request, entry));
  if (index === -1) throw new DomainError('backup_code_incorrect');

  const redeemedCode = { ...backupCodes[index], redemptionHash: hashRedemption(settings, request) };
  unit.update(codePath, { backupCodes: backupCodes.with(index, redeemedCode) });
  return { language: redeemedCode.language };
}

/** Resolves to `{ userId }` or `{ refusal }`. */
function authenticateRequest(context, request) {
  const { email, code } = request;
  const redeemCode = code.length === BACKUP_CODE_LENGTH ? redeemBackupCode : redeemSignInCode;
  return runTransaction(context, async (unit) => {
    const { language, refusal } = await redeemCode(context, unit, request);
    if (refusal) return { refusal };
    const userId = await findUserIdByEmail(unit, email);
    return { userId: userId ?? createUser(unit, { email, language }) };
  });
}

export const verifyCode = {
  isPublic: true,
  input: z.object({ email: emailSchema, code: codeSchema, requestId: z.nullish(idSchema) }),
  async run(context, { email, code, requestId }) {
    // A request without a requestId gets one that no other request can repeat.
    const request = { email, code, requestId: requestId ?? randomUUID() };
    const { userId, refusal } = await authenticateRequest(context, request);
    if (refusal) throw refusal;

    await syncAuthUser(context, { userId });
    return { token: await context.auth.createCustomToken(userId) };
  },
};
