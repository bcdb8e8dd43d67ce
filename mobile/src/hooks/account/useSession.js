import { createActor } from '@dasti/domain/actor';
import { useMemo } from 'react';
import { useSessionStore } from '../../store/session';
import { signOut } from '../../store/signOut';

/** The signed-in account, for components below the signed-in root, where `user` is never null. */
export function useSession() {
  const user = useSessionStore((session) => session.user);
  const runnerProfile = useSessionStore((session) => session.runnerProfile);

  return useMemo(
    () => ({ user, runnerProfile, actor: createActor({ user, runnerProfile }), signOut }),
    [user, runnerProfile],
  );
}
