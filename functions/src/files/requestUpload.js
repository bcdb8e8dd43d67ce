import { DAY_MS } from '@dasti/domain/durations';
import { assertFileSize } from '@dasti/domain/fileRules';
import * as z from 'zod/mini';
import { consumeRateLimit } from '../core/rateLimits.js';
import { idSchema, nonNegativeIntSchema } from '../core/schemas.js';
import { runTransaction } from '../core/unitOfWork.js';
import { createUploadLink, getIncomingKey } from './fileStore.js';

const MAX_DAILY_UPLOAD_LINKS = 1000;

/** Anyone can sign up, and an account that is not approved uploads only its ID images. */
const MAX_DAILY_UPLOAD_LINKS_BEFORE_APPROVAL = 100;

export const requestUpload = {
  roles: ['advocate', 'runner'],
  needsRunnerProfile: true,
  input: z.object({
    uploadId: idSchema,
    sizeBytes: nonNegativeIntSchema,
  }),
  async run(context, { uploadId, sizeBytes }) {
    const { id: userId, isApproved } = context.actor;
    assertFileSize(sizeBytes);
    const maxCount = isApproved ? MAX_DAILY_UPLOAD_LINKS : MAX_DAILY_UPLOAD_LINKS_BEFORE_APPROVAL;
    await Promise.all([
      runTransaction(context, (unit) =>
        consumeRateLimit(unit, `uploads_${userId}`, { maxCount, windowMs: DAY_MS }),
      ),
      // A new instance loads the storage SDK while the transaction waits for Firestore.
      context.getBucket(),
    ]);
    return createUploadLink(context, { fileKey: getIncomingKey(userId, uploadId), sizeBytes });
  },
};
