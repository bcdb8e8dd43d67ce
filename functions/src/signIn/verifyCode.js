import { randomUUID } from 'node:crypto';
import { DomainError } from '@dasti/domain/errors';
import { email as emailSchema } from '@dasti/domain/fields/email';
import { signInCode as signInCodeSchema } from '@dasti/domain/fields/signInCode';
import * as z from 'zod/mini';
import { syncAuthUser } from '../account/syncAuthUser.js';
import { createUser, findUserIdByEmail } from '../account/userStore.js';
import { idSchema } from '../core/schemas.js';
import { runTransaction } from '../core/unitOfWork.js';
import { areHashesEqual, getCodePath, hashCode, hashRedemption } from './signInCodes.js';
import { buildCounterKeys, checkSignInLimits, INCORRECT_CODE_LIMITS } from './signInLimits.js';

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

/** Resolves to `{ userId }` or `{ refusal }`. Throwing would roll back the count of an attempt. */
function redeemCode(context, request) {
  const { settings } = context;
  const { email } = request;
  const codePath = getCodePath(settings, email);
  const counterKeys = buildCounterKeys(context, email);
  return runTransaction(context, async (unit) => {
    const issuedCode = (await unit.get(codePath))?.issuedCode;
    if (!issuedCode || unit.now >= issuedCode.expiresAt) throw new DomainError('code_expired');
    if (issuedCode.attemptsLeft === 0) throw buildRefusal(issuedCode, 0);
    const counters = await checkSignInLimits(unit, INCORRECT_CODE_LIMITS, counterKeys);

    if (!matchesIssuedCode(settings, request, issuedCode)) {
      const attemptsLeft = issuedCode.attemptsLeft - 1;
      unit.update(codePath, { 'issuedCode.attemptsLeft': attemptsLeft });
      counters.forEach((counter) => counter.increment());
      return { refusal: buildRefusal(issuedCode, attemptsLeft) };
    }
    unit.update(codePath, {
      'issuedCode.redemptionHash': hashRedemption(settings, request),
      resendAt: null,
    });
    const userId = await findUserIdByEmail(unit, email);
    return { userId: userId ?? createUser(unit, { email, language: issuedCode.language }) };
  });
}

export const verifyCode = {
  isPublic: true,
  input: z.object({ email: emailSchema, code: signInCodeSchema, requestId: z.nullish(idSchema) }),
  async run(context, { email, code, requestId }) {
    // A request without a requestId gets one that no other request can repeat.
    const request = { email, code, requestId: requestId ?? randomUUID() };
    const { userId, refusal } = await redeemCode(context, request);
    if (refusal) throw refusal;

    await syncAuthUser(context, { userId });
    return { token: await context.auth.createCustomToken(userId) };
  },
};
