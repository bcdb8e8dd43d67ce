import { createHash, verify } from 'node:crypto';
import { DAY_MS, SECOND_MS } from '@dasti/domain/durations';
import { BucketError } from './BucketError.js';

/**
 * The storage SDK refuses to sign an expiry that is before the system time, and the movable clock
 * can be behind it. The stand-in's client and server therefore both add this offset to the clock.
 */
export const SIGNING_CLOCK_OFFSET_MS = 36_500 * DAY_MS;

function encodeRfc3986(text) {
  return encodeURIComponent(text).replace(
    /[!'()*]/g,
    (character) => `%${character.charCodeAt(0).toString(16).toUpperCase()}`,
  );
}

function buildCanonicalRequest(request, signedHeaderNames) {
  const query = Object.keys(request.query)
    .filter((name) => name !== 'X-Goog-Signature')
    .sort()
    .map((name) => `${encodeRfc3986(name)}=${encodeRfc3986(request.query[name])}`);
  // The SDK signs the host name without its port.
  const headers = { ...request.headers, host: request.hostname };
  return [
    request.method,
    request.path,
    query.join('&'),
    signedHeaderNames.map((name) => `${name}:${headers[name]}\n`).join(''),
    signedHeaderNames.join(';'),
    'UNSIGNED-PAYLOAD',
  ].join('\n');
}

function isSignatureValid(request, signedHeaderNames, publicKey) {
  const { query } = request;
  const stringToSign = [
    query['X-Goog-Algorithm'],
    query['X-Goog-Date'],
    String(query['X-Goog-Credential']).split('/').slice(1).join('/'),
    createHash('sha256').update(buildCanonicalRequest(request, signedHeaderNames)).digest('hex'),
  ].join('\n');
  const signature = Buffer.from(query['X-Goog-Signature'], 'hex');
  return verify('RSA-SHA256', Buffer.from(stringToSign), publicKey, signature);
}

function getExpiryTime(query) {
  const isoDate = query['X-Goog-Date'].replace(/(....)(..)(..T..)(..)(..Z)/, '$1-$2-$3:$4:$5');
  return Date.parse(isoDate) + Number(query['X-Goog-Expires']) * SECOND_MS;
}

/** Throws unless the Express `request` matches an unexpired V4 signature made with our key. */
export function verifySignedRequest(request, { publicKey, clock }) {
  if (!request.query['X-Goog-Signature']) throw new BucketError(403, 'AccessDenied');
  const signedHeaderNames = String(request.query['X-Goog-SignedHeaders']).split(';');
  if (!isSignatureValid(request, signedHeaderNames, publicKey)) {
    throw new BucketError(403, 'SignatureDoesNotMatch');
  }
  const hasUnsignedExtensionHeader = Object.keys(request.headers).some(
    (name) => name.startsWith('x-goog-') && !signedHeaderNames.includes(name),
  );
  if (hasUnsignedExtensionHeader) throw new BucketError(400, 'MalformedSecurityHeader');
  if (clock.now() + SIGNING_CLOCK_OFFSET_MS >= getExpiryTime(request.query)) {
    throw new BucketError(400, 'ExpiredToken');
  }
}
