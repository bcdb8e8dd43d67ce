import { DAY_MS } from '@dasti/domain/durations';
import { consumeRateLimit } from '../core/rateLimits.js';
import { notifyOperators } from '../notices/recordNotice.js';
import { deleteReplacedImages } from './accountImages.js';
import { updateUser } from './userStore.js';

const SUBMISSION_LIMIT = { maxCount: 20, windowMs: DAY_MS };

async function readImageKeys(unit, verificationId) {
  return verificationId ? (await unit.get(`verifications/${verificationId}`)).imageKeys : [];
}

/** An approved submission stays until its successor is approved. */
async function deleteUnapprovedSubmission(unit, user, { storedImageKeys, newImageKeys }) {
  const latestImageKeys = await readImageKeys(unit, user.verificationId);
  const approvedImageKeys = await readImageKeys(unit, user.approvedVerificationId);
  deleteReplacedImages(
    unit,
    [...storedImageKeys, ...latestImageKeys],
    [...newImageKeys, ...approvedImageKeys],
  );
  if (user.verificationId !== user.approvedVerificationId) {
    unit.delete(`verifications/${user.verificationId}`);
  }
}

/**
 * Queues `submission` for review and applies `userChanges` to the account. Each submission gets a
 * new id, so a decision on the one that it replaces finds no record.
 */
export async function recordSubmission(
  unit,
  user,
  { submission, images, storedImageKeys, userChanges },
) {
  await consumeRateLimit(unit, `verification_${user.id}`, SUBMISSION_LIMIT);
  const imageKeys = images.map((image) => image.fileKey);
  await deleteUnapprovedSubmission(unit, user, { storedImageKeys, newImageKeys: imageKeys });

  const verificationId = unit.generateId();
  unit.create(`verifications/${verificationId}`, {
    ...submission,
    userId: user.id,
    email: user.email,
    imageKeys,
    state: 'pending',
    reason: null,
    reviewedBy: null,
    reviewedAt: null,
    submittedAt: unit.now,
  });
  updateUser(unit, user, { ...userChanges, verificationId, verificationState: 'pending' });
  notifyOperators(unit, { kind: 'verification_submitted' });
  return { verificationId };
}
