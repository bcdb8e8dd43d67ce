import { DomainError } from '@dasti/domain/errors';
import * as z from 'zod/mini';
import { idSchema } from '../core/schemas.js';
import { commitCommand } from '../core/unitOfWork.js';
import { claimPortrait } from './accountImages.js';
import { replacePortrait } from './replacePortrait.js';
import { loadRunnerProfile } from './userStore.js';

export const updatePortrait = {
  roles: ['runner'],
  needsRunnerProfile: true,
  input: z.object({ uploadId: z.nullable(idSchema) }),
  async run(context, input) {
    if (!context.runnerProfile) throw new DomainError('verification_missing');
    const portrait = await claimPortrait(context, input, 'uploadId');

    return commitCommand(context, async (unit) => {
      const profile = await loadRunnerProfile(unit, unit.actor.id);
      await replacePortrait(unit, profile, portrait?.fileKey ?? null);
    });
  },
};
