import { COURT_CODES } from '@dasti/domain/courts';
import { DomainError } from '@dasti/domain/errors';
import * as z from 'zod/mini';
import { commitCommand } from '../core/unitOfWork.js';
import { loadRunnerProfile, loadUser } from './userStore.js';

function removeCourt(courts, court) {
  const remainingCourts = courts.filter((code) => code !== court);
  if (remainingCourts.length === 0) throw new DomainError('last_court');
  return remainingCourts;
}

export const dropCourt = {
  roles: ['runner'],
  input: z.object({ court: z.enum(COURT_CODES, 'invalid') }),
  run: (context, { court }) =>
    commitCommand(context, async (unit) => {
      const user = await loadUser(unit, unit.actor.id);
      const profile = await loadRunnerProfile(unit, user.id);
      const courts = removeCourt(profile.courts, court);
      unit.update(`runnerProfiles/${user.id}`, { courts });

      // Otherwise the approval of the pending submission would restore the court.
      if (user.verificationState === 'pending') {
        const verificationPath = `verifications/${user.verificationId}`;
        const verification = await unit.get(verificationPath);
        unit.update(verificationPath, { courts: removeCourt(verification.courts, court) });
      }
      return { courts };
    }),
};
