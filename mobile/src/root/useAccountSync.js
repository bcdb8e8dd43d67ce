import { SECOND_MS } from '@dasti/domain/durations';
import { useEffect, useState } from 'react';
import { ensureRoleClaim, watchAuthUserId } from '../api/auth';
import { getRunnerProfilePath, getUserPath } from '../api/queries/paths';
import { useIsOnline } from '../hooks/server/useIsOnline';
import { useLiveDocument } from '../hooks/server/useLiveDocument';
import { logStorageError } from '../store/deviceStorage';
import { closeIdleLiveSources } from '../store/liveSources';
import { queryClient } from '../store/queryClient';
import { updateSession, useSessionStore } from '../store/session';
import { signOut } from '../store/signOut';
import { wipeAccountData } from '../store/wipe';

/** Firebase Auth drops revoked credentials, but keeps them through any network failure. */
function useSignOutOnRevocation(userId) {
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!isOnline) return undefined;
    return watchAuthUserId((authUserId) => {
      if (authUserId !== userId) signOut();
    });
  }, [userId, isOnline]);
}

function useWipeOnAccessLoss() {
  const accountState = useSessionStore((session) => session.user?.state);

  useEffect(() => {
    if (accountState !== 'suspended' && accountState !== 'erased') return;
    closeIdleLiveSources();
    wipeAccountData().catch(logStorageError);
  }, [accountState]);
}

/** Retries without a limit, because the server sets the claim just after it writes the role. */
function waitForRoleClaim(role) {
  return queryClient.query({
    queryKey: ['roleClaim', role],
    queryFn: () => ensureRoleClaim(role),
    retry: true,
    retryDelay: (failureCount) => Math.min(250 * 2 ** failureCount, 30 * SECOND_MS),
  });
}

/** The rules read the role from the ID token, so a new role is unusable until the token has it. */
function useIsRoleUsable(user) {
  const sessionRole = useSessionStore((session) => session.user?.role ?? null);
  const newRole = user?.state === 'active' && user.role !== sessionRole ? user.role : null;
  const [claimedRole, setClaimedRole] = useState(null);

  useEffect(() => {
    // It rejects only when signing out cancels it.
    if (newRole) waitForRoleClaim(newRole).then(setClaimedRole, () => {});
  }, [newRole]);

  return !newRole || newRole === claimedRole;
}

/** Keeps the session's copy of the account current. Returns `{ error, retry }` of that read. */
export function useAccountSync() {
  const userId = useSessionStore((session) => session.userId);
  const userQuery = useLiveDocument(getUserPath(userId));
  const user = userQuery.data;
  const hasProfile = user?.role === 'runner' && user.state === 'active';
  const profileQuery = useLiveDocument(hasProfile ? getRunnerProfilePath(userId) : null);
  const runnerProfile = profileQuery.data;
  const isRoleUsable = useIsRoleUsable(user);
  const isComplete = userQuery.isLive && isRoleUsable && (!hasProfile || profileQuery.isLive);

  useEffect(() => {
    if (!isComplete) return;
    if (user) updateSession({ user, runnerProfile });
    else signOut();
  }, [isComplete, user, runnerProfile]);

  useSignOutOnRevocation(userId);
  useWipeOnAccessLoss();

  return profileQuery.error ? profileQuery : userQuery;
}
