/** The seeded accounts. Each signs in with a code that the dev page shows. */
export const TEST_LOGINS = {
  advocate: { email: 'advocate@dasti.test', description: 'Approved advocate with tasks' },
  runner: { email: 'runner@dasti.test', description: 'Approved runner at all three courts' },
  operator: { email: 'operator@dasti.test', description: 'Operator' },
  rohiniRunner: { email: 'runner.rohini@dasti.test', description: 'Approved runner at Rohini' },
  pendingAdvocate: { email: 'advocate.pending@dasti.test', description: 'Advocate under review' },
  pendingRunner: { email: 'runner.pending@dasti.test', description: 'Runner under review' },
  rejectedAdvocate: { email: 'advocate.rejected@dasti.test', description: 'Rejected advocate' },
  rejectedRunner: { email: 'runner.rejected@dasti.test', description: 'Rejected runner' },
  suspendedAdvocate: { email: 'advocate.suspended@dasti.test', description: 'Suspended advocate' },
  suspendedRunner: { email: 'runner.suspended@dasti.test', description: 'Suspended runner' },
  newAdvocate: { email: 'advocate.new@dasti.test', description: 'Advocate with no ID submitted' },
  newRunner: { email: 'runner.new@dasti.test', description: 'Runner with no ID submitted' },
};
