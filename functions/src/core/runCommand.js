import { DomainError } from '@dasti/domain/errors';
import * as z from 'zod/mini';
import { findAreaMember } from '../areas.js';
import { loadCaller } from './loadCaller.js';
import { parseInput } from './parseInput.js';
import { readRecord } from './records.js';
import { idSchema } from './schemas.js';

const envelopeSchema = z.object({ requestId: z.nullish(idSchema) }, 'invalid');

function authorizeCaller(command, { user, actor }) {
  // `allowSuspended` is for a user's own records, and an operator's requests are for other users'.
  const isAllowedWhileSuspended = command.allowSuspended && user.role !== 'operator';
  if (user.state === 'suspended' && !isAllowedWhileSuspended) {
    throw new DomainError('account_suspended');
  }
  if (!command.roles.includes(actor.role)) throw new DomainError('forbidden');
}

/**
 * A repeated request always fails, either on a guard or on creating its operation record again.
 * Looking for the stored result only after a failure saves a read on every first request.
 */
async function runOrReplay(command, context, input) {
  try {
    return await command.run(context, input);
  } catch (error) {
    if (!context.operationId) throw error;
    const operation = await readRecord(context.db.doc(`operations/${context.operationId}`));
    if (!operation) throw error;
    return operation.result;
  }
}

/**
 * The path of every command. A command is `{ roles, input, run(context, input) }`, where `roles`
 * may include null for an account without a role. `isPublic` replaces `roles` for a command that
 * needs no sign-in, and `allowSuspended` admits a suspended caller. A command that depends on a
 * runner's approval, courts or portrait sets `needsRunnerProfile`, which costs one more read.
 */
export async function runCommand(services, { commandName, data, auth, sourceAddress }) {
  const command = await findAreaMember('commands', commandName);
  if (!command) throw new DomainError('invalid_input', { field: 'command', cause: 'invalid' });
  if (command.isPublic) {
    return command.run({ ...services, sourceAddress }, parseInput(command.input, data));
  }

  const caller = await loadCaller(services.db, auth, command);
  authorizeCaller(command, caller);
  const { requestId } = parseInput(envelopeSchema, data);
  const operationId = requestId ? `${caller.actor.id}_${commandName}_${requestId}` : null;
  const input = parseInput(command.input, data);
  return runOrReplay(command, { ...services, ...caller, operationId }, input);
}
