import { isPaymentConfirming } from '@dasti/domain/taskGuards';
import { useIsFocused, useNavigation, useRoute } from '@react-navigation/native';
import { useEffect } from 'react';

import { useDraft } from '../../hooks/advocate/useDraft';
import { useSession } from '../../hooks/account/useSession';
import { getServerNow } from '../../store/serverClock';
import VerificationBanner from '../account/VerificationBanner';
import DataState from '../ui/DataState';
import LoadingState from '../ui/LoadingState';
import Screen from '../ui/Screen';
import { canOpenRoute, getResumeRoute } from './wizardSteps';

/** Returns the name of the route that must show `draft`, when `routeName` was requested. */
function resolveRoute(draft, routeName) {
  const { task } = draft;
  if (task && task.status !== 'draft') return 'TaskDetail';
  if (task && isPaymentConfirming(task, getServerNow())) return 'FeeReview';
  return canOpenRoute(draft, routeName) ? routeName : getResumeRoute(draft);
}

/** Keeps the state's `key`. With a new one, the browser's history would keep the wizard's entries. */
function replaceWizard(navigation, routeName, taskId) {
  const state = navigation.getState();
  const route = { key: `${routeName}-${taskId}`, name: routeName, params: { taskId } };
  navigation.reset({ ...state, index: 1, routes: [state.routes[0], route] });
}

/**
 * Renders `children(draft)` for the route's draft, or redirects to the screen that its state needs.
 * With `needsTask`, it also waits for the server's record in `draft.task`.
 */
export default function DraftGuard({ needsTask = false, skeletonShape, children }) {
  const navigation = useNavigation();
  const { name: routeName, params } = useRoute();
  const { taskId } = params;
  const isFocused = useIsFocused();
  const { actor } = useSession();
  const draftQuery = useDraft(taskId);
  const draft = draftQuery.data;
  const targetName = draft ? resolveRoute(draft, routeName) : routeName;

  useEffect(() => {
    if (!isFocused || targetName === routeName) return;
    replaceWizard(navigation, targetName, taskId);
  }, [isFocused, targetName, routeName, navigation, taskId]);

  if (!actor.isApproved) {
    return (
      <Screen>
        <VerificationBanner />
      </Screen>
    );
  }
  const data = needsTask ? draft?.task : draft;
  if (data && targetName === routeName) return children(draft);
  return (
    <Screen>
      <DataState query={{ ...draftQuery, data }} skeletonShape={skeletonShape}>
        {() => <LoadingState shape={skeletonShape} />}
      </DataState>
    </Screen>
  );
}
