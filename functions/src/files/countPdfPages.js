// PDF.js runs in a worker thread, so a damaged file can neither block nor crash the instance.
import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { SECOND_MS } from '@dasti/domain/durations';
import { DomainError } from '@dasti/domain/errors';
import pLimit from 'p-limit';

const PARSE_TIMEOUT_MS = 30 * SECOND_MS;
const RESOURCE_LIMITS = { maxOldGenerationSizeMb: 192 };
const LIMIT_ERROR_CODES = ['ABORT_ERR', 'ERR_WORKER_OUT_OF_MEMORY'];

const serializeParsing = pLimit(1);
let worker = null;

/**
 * PDF.js opens some truncated files and shows their lost pages blank. A complete file has no
 * object after its last `startxref` keyword, whatever other bytes follow.
 */
function isTruncated(bytes) {
  const trailerOffset = bytes.lastIndexOf('startxref');
  return trailerOffset === -1 || /\d \d{1,5} obj\b/.test(bytes.toString('latin1', trailerOffset));
}

async function parseInWorker(bytes) {
  worker ??= new Worker(new URL('./pdfWorker.js', import.meta.url), {
    resourceLimits: RESOURCE_LIMITS,
  });
  worker.ref();
  worker.postMessage(bytes);
  try {
    const signal = AbortSignal.timeout(PARSE_TIMEOUT_MS);
    const [result] = await once(worker, 'message', { signal });
    worker.unref();
    return result;
  } catch (error) {
    await worker.terminate();
    worker = null;
    throw LIMIT_ERROR_CODES.includes(error.code) ? new DomainError('pdf_damaged') : error;
  }
}

/** Opens the PDF as a viewer does, so owner restrictions pass and a user password does not. */
export async function countPdfPages(bytes) {
  if (isTruncated(bytes)) throw new DomainError('pdf_damaged');
  const { pageCount, errorCode } = await serializeParsing(parseInWorker, bytes);
  if (errorCode) throw new DomainError(errorCode);
  return pageCount;
}
