import { advocateVerificationSchema } from '@dasti/domain/accountForms';
import { DomainError } from '@dasti/domain/errors';
import { commitCommand } from '../core/unitOfWork.js';
import { claimIdImage, listIdImageKeys } from './accountImages.js';
import { recordSubmission } from './recordSubmission.js';
import { loadUser } from './userStore.js';

function assertNotVerified(user) {
  if (user.verificationState === 'approved') throw new DomainError('already_verified');
}

/** `D/1234/2015` becomes `D/XXXX/2015`. */
function maskEnrolmentId(enrolmentId) {
  const [stateCode, serialNumber, year] = enrolmentId.split('/');
  return `${stateCode}/${'X'.repeat(serialNumber.length)}/${year}`;
}

export const submitAdvocateVerification = {
  roles: ['advocate'],
  input: advocateVerificationSchema,
  async run(context, input) {
    const { fullName, enrolmentId, stateBar } = input;
    assertNotVerified(context.user);
    const idCardImage = await claimIdImage(context, input, 'idCardUploadId');
    const storedImageKeys = await listIdImageKeys(context);

    return commitCommand(context, async (unit) => {
      const user = await loadUser(unit, unit.actor.id);
      assertNotVerified(user);
      return recordSubmission(unit, user, {
        submission: {
          kind: 'bar_council',
          idNumberMasked: maskEnrolmentId(enrolmentId),
          fullName,
          enrolmentId,
          stateBar,
        },
        images: [idCardImage],
        storedImageKeys,
        userChanges: { fullName, enrolmentId },
      });
    });
  },
};
