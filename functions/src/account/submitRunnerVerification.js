import { runnerVerificationSchema } from '@dasti/domain/accountForms';
import { commitCommand } from '../core/unitOfWork.js';
import { claimIdImage, claimPortrait, listIdImageKeys } from './accountImages.js';
import { replacePortrait } from './replacePortrait.js';
import { recordSubmission } from './recordSubmission.js';
import { loadUser } from './userStore.js';

function createProfile(unit, { courts, portrait }) {
  unit.create(`runnerProfiles/${unit.actor.id}`, {
    userId: unit.actor.id,
    courts,
    approved: false,
    portraitFileKey: portrait?.fileKey ?? null,
    upiId: null,
    upiIdChangedAt: null,
    abandonedTaskCount: 0,
  });
}

async function updateProfile(unit, profile, { courts, portrait }) {
  if (!profile.approved) unit.update(`runnerProfiles/${profile.id}`, { courts });
  if (portrait) await replacePortrait(unit, profile, portrait.fileKey);
}

/** An approved runner keeps their name and courts until the new submission is approved. */
export const submitRunnerVerification = {
  roles: ['runner'],
  input: runnerVerificationSchema,
  async run(context, input) {
    const { fullName, phone, aadhaarLast4, courts } = input;
    const [frontImage, backImage, portrait] = await Promise.all([
      claimIdImage(context, input, 'frontUploadId'),
      claimIdImage(context, input, 'backUploadId'),
      claimPortrait(context, input, 'portraitUploadId'),
    ]);
    const storedImageKeys = await listIdImageKeys(context);

    return commitCommand(context, async (unit) => {
      const user = await loadUser(unit, unit.actor.id);
      const profile = await unit.get(`runnerProfiles/${user.id}`);
      if (profile) await updateProfile(unit, profile, { courts, portrait });
      else createProfile(unit, { courts, portrait });

      return recordSubmission(unit, user, {
        submission: {
          kind: 'aadhaar',
          idNumberMasked: `XXXX XXXX ${aadhaarLast4}`,
          fullName,
          phone,
          courts,
          consentedAt: unit.now,
        },
        images: [frontImage, backImage],
        storedImageKeys,
        userChanges: profile?.approved ? { phone } : { fullName, phone },
      });
    });
  },
};
