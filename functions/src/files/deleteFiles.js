import { DAY_MS } from '@dasti/domain/durations';
import { ABANDONED_DATA_TTL_MS } from '@dasti/domain/limits';
import pLimit from 'p-limit';
import { deleteFile } from './fileStore.js';

const DELETE_CONCURRENCY = 10;

/** Attempts every key before it throws, so that one failure does not block the other deletions. */
async function deleteKeys(context, fileKeys) {
  const limit = pLimit(DELETE_CONCURRENCY);
  const outcomes = await Promise.allSettled(fileKeys.map((key) => limit(deleteFile, context, key)));
  const failure = outcomes.find(({ status }) => status === 'rejected');
  if (failure) throw failure.reason;
}

async function deleteByPrefix(context, prefix, { createdBefore = Infinity } = {}) {
  const bucket = await context.getBucket();
  let pageQuery = { prefix, autoPaginate: false };
  while (pageQuery) {
    const [files, nextPageQuery] = await bucket.getFiles(pageQuery);
    const fileKeys = files
      .filter(({ metadata }) => Date.parse(metadata.timeCreated) <= createdBefore)
      .map(({ name }) => name);
    await deleteKeys(context, fileKeys);
    pageQuery = nextPageQuery;
  }
}

/** The job that deletes `fileKeys` and every object under `prefix`. Missing objects are ignored. */
export async function deleteFiles(context, { fileKeys, prefix }) {
  if (fileKeys) await deleteKeys(context, fileKeys);
  if (prefix) await deleteByPrefix(context, prefix);
}

function createExpiryStep(prefix, ttlMs) {
  return {
    run: (context) =>
      deleteByPrefix(context, prefix, { createdBefore: context.clock.now() - ttlMs }),
  };
}

export const deleteStrayUploads = createExpiryStep('incoming/', ABANDONED_DATA_TTL_MS);

/** An export is generated again for each request, so it is unreachable once its link expires. */
export const deleteExpiredExports = createExpiryStep('exports/', DAY_MS);
