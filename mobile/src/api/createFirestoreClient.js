import * as sdk from 'firebase/firestore';
import { AppError } from './AppError';
import { shareQueryResults } from './shareQueryResults';

const ERROR_CODES = {
  'permission-denied': 'forbidden',
  unauthenticated: 'not_signed_in',
  unavailable: 'unreachable',
  'deadline-exceeded': 'unreachable',
  'resource-exhausted': 'server_busy',
};

function toAppError(cause) {
  return new AppError(ERROR_CODES[cause.code] ?? 'internal', { cause });
}

function throwAppError(cause) {
  throw toAppError(cause);
}

function toRecord(snapshot) {
  return snapshot.exists() ? { id: snapshot.id, ...snapshot.data() } : null;
}

/** Offline, Firestore emits empty snapshots from its memory cache. Those only call `onStale`. */
function watchSnapshots(reference, readSnapshot, { onData, onStale, onError }) {
  return sdk.onSnapshot(
    reference,
    { includeMetadataChanges: true },
    (snapshot) => {
      const { fromCache, hasPendingWrites } = snapshot.metadata;
      if (fromCache) onStale?.();
      else onData({ ...readSnapshot(snapshot), hasPendingWrites });
    },
    (cause) => onError(toAppError(cause)),
  );
}

/** Wraps Firestore. A query descriptor is `{ path, where: [[field, op, value]], orderBy }`. */
export function createFirestoreClient({ app, configureFirestore }) {
  // The SDK logs a lost connection as an error. The app reports it, and every failed listener.
  sdk.setLogLevel('silent');
  const db = sdk.getFirestore(app);
  configureFirestore?.(db, sdk);
  let isNetworkEnabled = true;

  function buildQuery({ path, where = [], orderBy = [] }, rangeConstraints) {
    return sdk.query(
      sdk.collection(db, path),
      ...where.map((condition) => sdk.where(...condition)),
      ...orderBy.map((ordering) => sdk.orderBy(...ordering)),
      ...rangeConstraints,
    );
  }

  function watchDocument(path, observer) {
    return watchSnapshots(
      sdk.doc(db, path),
      (snapshot) => ({ data: toRecord(snapshot) }),
      observer,
    );
  }

  /** `startAfter` and `endAt` are optional, and take the `lastCursor` of an earlier result. */
  function watchQuery(descriptor, { startAfter, endAt, limit }, observer) {
    const rangeConstraints = [sdk.limit(limit)];
    if (startAfter) rangeConstraints.push(sdk.startAfter(startAfter));
    if (endAt) rangeConstraints.push(sdk.endAt(endAt));
    return watchSnapshots(
      buildQuery(descriptor, rangeConstraints),
      ({ docs }) => ({ data: docs.map(toRecord), lastCursor: docs.at(-1) }),
      observer,
    );
  }

  return {
    ...shareQueryResults({ watchDocument, watchQuery }),

    mergeDocument: (path, fields) =>
      sdk.setDoc(sdk.doc(db, path), fields, { merge: true }).catch(throwAppError),

    /** Enabling an enabled network opens a second stream, which corrupts the SDK's state. */
    async setNetworkEnabled(isEnabled) {
      if (isEnabled === isNetworkEnabled) return;
      isNetworkEnabled = isEnabled;
      await (isEnabled ? sdk.enableNetwork(db) : sdk.disableNetwork(db));
    },
  };
}
