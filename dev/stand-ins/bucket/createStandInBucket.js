import { loadStorageSdk } from '../../../functions/src/files/loadStorageSdk.js';
import { SIGNING_CLOCK_OFFSET_MS } from './verifySignedRequest.js';

const { Bucket, File, Storage } = loadStorageSdk();

class StandInFile extends File {
  getSignedUrl({ accessibleAt, expires, ...config }) {
    return super.getSignedUrl({
      ...config,
      accessibleAt: accessibleAt + SIGNING_CLOCK_OFFSET_MS,
      expires: expires + SIGNING_CLOCK_OFFSET_MS,
    });
  }
}

class StandInBucket extends Bucket {
  file(name, options) {
    return new StandInFile(this, name, options);
  }
}

/**
 * A bucket of the real SDK that talks to `startBucketServer`. With a custom `apiEndpoint` and a
 * private key, the SDK signs locally and requests no access token.
 */
export function createStandInBucket({ url, credentials }) {
  const storage = new Storage({ apiEndpoint: url, projectId: 'demo-dasti', credentials });
  return new StandInBucket(storage, 'dasti-files');
}
