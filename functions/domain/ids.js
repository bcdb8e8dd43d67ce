/** Matches an id that is safe as one segment of a Firestore path or of an object key. */
export const ID_PATTERN = /^[A-Za-z0-9][\w-]{0,127}$/;
