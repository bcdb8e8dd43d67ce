import { uploadFile } from '../../../dev/scenarios/uploads.js';

/** The task's advocate, its runner (any runner of its court before acceptance) or any operator. */
export function pickUser({ advocates, runners, operators, random }, task, role) {
  if (role === 'operator') return random.pickItem(operators);
  if (role === 'advocate') return advocates.find(({ id }) => id === task.advocateId);
  return (
    runners.find(({ id }) => id === task.runnerId) ??
    random.pickItem(runners.filter(({ courts }) => courts.includes(task.court)))
  );
}

/** A clock jump can expire the upload link. The app then asks for a new one, and so does this. */
export async function uploadSampleFile(simulation, user) {
  const { backend, fileBytes } = simulation;
  const startedAt = backend.clock.now();
  try {
    return await uploadFile(backend, user, fileBytes);
  } catch (error) {
    if (backend.clock.now() === startedAt) throw error;
    return uploadSampleFile(simulation, user);
  }
}

/**
 * Builds an action that runs `commandName` as one of `roles`, with the version of the task as it
 * was read. `buildInput(simulation, task, user)` supplies the further input.
 */
export function createTaskAction(roles, commandName, buildInput = () => ({})) {
  return async (simulation, task) => {
    const user = pickUser(simulation, task, simulation.random.pickItem(roles));
    const input = await buildInput(simulation, task, user);
    const taskVersion = { taskId: task.id, version: task.version };
    return simulation.backend.call(user, commandName, { ...taskVersion, ...input });
  };
}
