import { DEDICATED_CALLABLES, getCallableName } from '@dasti/domain/callables';
import { getConnection } from '../store/environment';
import { probeNetwork } from '../store/network';
import { syncServerClock } from '../store/serverClock';

/** Runs a server command, such as 'tasks.acceptTask'. Rejects with an `AppError`. */
export async function callCommand(commandName, input = {}) {
  const callableName = getCallableName(commandName);
  if (!callableName) throw new Error(`commandName "${commandName}" is not served by any callable.`);
  const data = callableName in DEDICATED_CALLABLES ? input : { ...input, command: commandName };
  try {
    const client = await getConnection().loadFirebaseClient();
    const { serverTime, ...result } = await client.callFunction(callableName, data);
    syncServerClock(serverTime);
    return result;
  } catch (error) {
    if (error.code === 'unreachable') probeNetwork();
    throw error;
  }
}
