import { DAY_MS } from '@dasti/domain/durations';
import { assertFileSize } from '@dasti/domain/fileRules';
import * as z from 'zod/mini';
import { consumeRateLimit } from '../core/rateLimits.js';
import { idSchema, nonNegativeIntSchema } from '../core/schemas.js';
import { runTransaction } from '../core/unitOfWork.js';
import { createUploadListSchema } from './createUploadListSchema.js';
import { createUploadLink, getIncomingKey } from './fileStore.js';

const MAX_DAILY_UPLOAD_LINKS = 1000;

/** Anyone can sign up, and an account that is not approved uploads only its ID images. */
const MAX_DAILY_UPLOAD_LINKS_BEFORE_APPROVAL = 100;

const uploadShape = { uploadId: idSchema, sizeBytes: nonNegativeIntSchema };

function consumeLinkLimit(context, useCount) {
  const { id, approvedVerificationId } = context.user;
  const maxCount = approvedVerificationId
    ? MAX_DAILY_UPLOAD_LINKS
    : MAX_DAILY_UPLOAD_LINKS_BEFORE_APPROVAL;
  return runTransaction(context, (unit) =>
    consumeRateLimit(unit, `uploads_${id}`, { maxCount, windowMs: DAY_MS, useCount }),
  );
}

export const requestUploads = {
  roles: ['advocate', 'runner'],
  input: z.object({ uploads: createUploadListSchema(uploadShape) }),
  async run(context, { uploads }) {
    uploads.forEach(({ sizeBytes }) => assertFileSize(sizeBytes));
    // A new instance loads the storage SDK while the transaction waits for Firestore.
    await Promise.all([consumeLinkLimit(context, uploads.length), context.getBucket()]);
    const createLink = ({ uploadId, sizeBytes }) =>
      createUploadLink(context, { fileKey: getIncomingKey(context.user.id, uploadId), sizeBytes });
    return { links: await Promise.all(uploads.map(createLink)) };
  },
};

export const requestUpload = {
  roles: requestUploads.roles,
  input: z.object(uploadShape),
  async run(context, upload) {
    const { links } = await requestUploads.run(context, { uploads: [upload] });
    return links[0];
  },
};
