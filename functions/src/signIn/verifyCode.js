import { DomainError } from '@dasti/domain/errors';
import { email as emailSchema } from '@dasti/domain/fields/email';
import { signInCode as signInCodeSchema } from '@dasti/domain/fields/signInCode';
import * as z from 'zod/mini';
import { syncAuthUser } from '../account/syncAuthUser.js';
import { createUser, findUserIdByEmail } from '../account/userStore.js';
import { runTransaction } from '../core/unitOfWork.js';
import { getCodePath, matchesCodeHash } from './signInCodes.js';
import { buildCounterKeys, checkSignInLimits, INCORRECT_CODE_LIMITS } from './signInLimits.js';

/**
 * Resolves to `{ userId }` for the correct code and to `{ attemptsLeft }` for an incorrect one.
 * Throwing for an incorrect code would roll back its attempt count.
 */
function redeemCode(context, { email, code }) {
  const codePath = getCodePath(context.settings, email);
  const counterKeys = buildCounterKeys(context, email);
  return runTransaction(context, async (unit) => {
    const issuedCode = (await unit.get(codePath))?.issuedCode;
    if (!issuedCode || unit.now >= issuedCode.expiresAt) throw new DomainError('code_expired');
    if (issuedCode.attemptsLeft === 0) throw new DomainError('code_attempts_exhausted');
    const counters = await checkSignInLimits(unit, INCORRECT_CODE_LIMITS, counterKeys);

    if (!matchesCodeHash(context.settings, { email, code }, issuedCode.codeHash)) {
      const attemptsLeft = issuedCode.attemptsLeft - 1;
      unit.update(codePath, { 'issuedCode.attemptsLeft': attemptsLeft });
      counters.forEach((counter) => counter.increment());
      return { attemptsLeft };
    }
    unit.delete(codePath);
    const userId = await findUserIdByEmail(unit, email);
    return { userId: userId ?? createUser(unit, { email, language: issuedCode.language }) };
  });
}

export const verifyCode = {
  isPublic: true,
  input: z.object({ email: emailSchema, code: signInCodeSchema }),
  async run(context, input) {
    const { userId, attemptsLeft } = await redeemCode(context, input);
    if (attemptsLeft === 0) throw new DomainError('code_attempts_exhausted');
    if (!userId) throw new DomainError('code_incorrect', { attemptsLeft });

    await syncAuthUser(context, { userId });
    return { token: await context.auth.createCustomToken(userId) };
  },
};
