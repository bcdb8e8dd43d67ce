import { DEDICATED_CALLABLES, getCallableName } from '@dasti/domain/callables';
import { DomainError } from '@dasti/domain/errors';
import { MAX_REQUEST_BYTES } from '@dasti/domain/limits';
import { GrpcStatus } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';
import { describeError } from './describeError.js';
import { runCommand } from './runCommand.js';
import { idSchema } from './schemas.js';

function getCommandName(callableName, data) {
  const commandName = DEDICATED_CALLABLES[callableName] ?? data?.command;
  const isWellFormed = typeof commandName === 'string' && /^\w{1,30}\.\w{1,40}$/.test(commandName);
  if (!isWellFormed || getCallableName(commandName) !== callableName) {
    throw new DomainError('invalid_input', { field: 'command', cause: 'invalid' });
  }
  return commandName;
}

/** Google's front end appends the peer's address; the client controls every earlier entry. */
function getSourceAddress(rawRequest) {
  const forwardedFor = rawRequest.headers['x-forwarded-for'];
  return forwardedFor?.split(',').at(-1).trim() ?? rawRequest.ip ?? 'unknown';
}

function toDomainError(error) {
  if (error instanceof DomainError) return error;
  // ABORTED means that a transaction exhausted its retries on lock contention.
  return new DomainError(error?.code === GrpcStatus.ABORTED ? 'server_busy' : 'internal');
}

/** Adapts a callable request to `runCommand`, and its result or error to the callable protocol. */
export async function handleCallable(services, callableName, { data, auth, rawRequest }) {
  const { clock, logger } = services;
  const logFields = { userId: auth?.uid, taskId: idSchema.safeParse(data?.taskId).data };
  try {
    if (rawRequest.rawBody.length > MAX_REQUEST_BYTES) {
      throw new DomainError('request_too_large', { maxBytes: MAX_REQUEST_BYTES });
    }
    logFields.command = getCommandName(callableName, data);
    const result = await runCommand(services, {
      commandName: logFields.command,
      data: data ?? {},
      auth,
      sourceAddress: getSourceAddress(rawRequest),
    });
    logger.info('Command succeeded', logFields);
    return { ...result, serverTime: clock.now() };
  } catch (error) {
    const { status, message, code, details } = toDomainError(error);
    if (code === 'internal') {
      logger.error('Command failed', { ...logFields, error: describeError(error) });
    } else {
      logger.info('Command refused', { ...logFields, errorCode: code });
    }
    throw new HttpsError(status, message, { ...details, code });
  }
}
