import { useState } from 'react';

import { useCommand } from '../server/useCommand';

/**
 * `useCommand` for a command that takes the task's `version`. It stays pending until the listener
 * delivers the next version, so a tap between the reply and the snapshot sends nothing.
 */
export function useTaskCommand(commandName, task) {
  const command = useCommand(commandName);
  const [supersededVersion, setSupersededVersion] = useState(null);

  async function run(input) {
    const result = await command.run({ taskId: task.id, version: task.version, ...input });
    if (result) setSupersededVersion(task.version);
    return result;
  }

  return { ...command, run, isPending: command.isPending || supersededVersion === task.version };
}
