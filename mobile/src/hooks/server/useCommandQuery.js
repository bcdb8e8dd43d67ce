import { callCommand } from '../../api/commands';
import { useServerQuery } from './useServerQuery';

/** Loads the result of a read-only command, or nothing when `input` is null. */
export function useCommandQuery(commandName, input = {}, { persist = false } = {}) {
  return useServerQuery({
    queryKey: ['command', commandName, input],
    fetchData: () => callCommand(commandName, input),
    enabled: input !== null,
    persist,
  });
}
