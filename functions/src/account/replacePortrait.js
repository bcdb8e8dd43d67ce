import { ASSIGNED_STATUSES } from '@dasti/domain/taskStatuses';
import { updateTaskDetails } from '../tasks/taskStore.js';
import { deleteReplacedImages } from './accountImages.js';

/** Sets the portrait of `profile`, or removes it when `portraitFileKey` is null. */
export async function replacePortrait(unit, profile, portraitFileKey) {
  unit.update(`runnerProfiles/${profile.id}`, { portraitFileKey });
  deleteReplacedImages(unit, [profile.portraitFileKey], [portraitFileKey]);

  const runnerHasPortrait = portraitFileKey !== null;
  const assignedTasks = await unit.query(
    unit.db
      .collection('taskDetails')
      .where('runnerId', '==', profile.id)
      .where('status', 'in', ASSIGNED_STATUSES),
  );
  assignedTasks
    .filter((task) => task.runnerHasPortrait !== runnerHasPortrait)
    .forEach((task) => updateTaskDetails(unit, task, { runnerHasPortrait }));
}
