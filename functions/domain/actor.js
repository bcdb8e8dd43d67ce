export const ROLES = ['advocate', 'runner', 'operator'];

/** The actor of the sweep, the gateway webhook and background jobs. */
export const SYSTEM_ACTOR = { id: 'system', role: 'system' };

/** Builds the `actor` that the permission tables take from the stored account documents. */
export function createActor({ user, runnerProfile }) {
  return {
    id: user.id,
    role: user.role,
    // A runner stays approved while a later submission is under review.
    isApproved:
      user.role === 'runner'
        ? runnerProfile?.approved === true
        : user.verificationState === 'approved',
    courts: runnerProfile?.courts ?? [],
  };
}
