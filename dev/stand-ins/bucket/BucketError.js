/** A refusal with the HTTP status and the reason that Cloud Storage documents for it. */
export class BucketError extends Error {
  constructor(status, reason) {
    super(reason);
    this.name = 'BucketError';
    this.status = status;
  }
}
