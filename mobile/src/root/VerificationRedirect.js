import { MINUTE_MS } from '@dasti/domain/durations';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useVerificationDraft } from '../hooks/useVerificationDraft';
import { getServerNow } from '../store/serverClock';

const DRAFT_RESUME_WINDOW_MS = 30 * MINUTE_MS;

/**
 * At start, opens the verification form if it was never submitted, or if it was being filled in a
 * moment ago: Android may kill the app while the camera is open. A deep link takes precedence.
 */
export default function VerificationRedirect({ user }) {
  const navigation = useNavigation();
  const { draft, isLoaded } = useVerificationDraft(user);

  const openFormIfUnfinished = useEffectEvent(() => {
    const wasInterrupted = draft && getServerNow() - draft.savedAt < DRAFT_RESUME_WINDOW_MS;
    const isAtHome = navigation.getRootState()?.index === 0;
    if (isAtHome && (user.verificationState === null || wasInterrupted)) {
      navigation.navigate('Verification');
    }
  });

  useEffect(() => {
    if (isLoaded) openFormIfUnfinished();
  }, [isLoaded]);

  return null;
}
