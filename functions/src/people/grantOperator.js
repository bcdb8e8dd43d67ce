import { DomainError } from '@dasti/domain/errors';
import { fields } from '@dasti/domain/fields';
import * as z from 'zod/mini';
import { syncAuthUser } from '../account/syncAuthUser.js';
import { createUser, findUserIdByEmail, loadUser, updateUser } from '../account/userStore.js';
import { recordAuditEntry } from '../core/auditLog.js';
import { parseInput } from '../core/parseInput.js';
import { runTransaction } from '../core/unitOfWork.js';

const inputSchema = z.object({ email: fields.email, fullName: fields.fullName });

async function saveOperator(unit, { email, fullName }) {
  const userId = await findUserIdByEmail(unit, email);
  if (!userId) return createUser(unit, { email, fullName, role: 'operator' });

  const user = await loadUser(unit, userId);
  if (user.role !== null && user.role !== 'operator') throw new DomainError('role_already_chosen');
  updateUser(unit, user, { fullName, role: 'operator' });
  return userId;
}

/** Not a command: only the admin script, run with the project's credentials, calls it. */
export async function grantOperator(services, input) {
  const operator = parseInput(inputSchema, input);
  const userId = await runTransaction(services, async (unit) => {
    const operatorId = await saveOperator(unit, operator);
    recordAuditEntry(unit, { action: 'grantOperator', userId: operatorId });
    return operatorId;
  });
  await syncAuthUser(services, { userId });
  return { userId };
}
