import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** The header's, Android's and the browser's Back dispatch GO_BACK, and iOS's swipe dispatches POP. */
const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/**
 * Makes Back go to `previousStep`, which is not on the stack when a draft was resumed at a later
 * step. Without a `previousStep`, Back keeps its default behaviour.
 */
export function useStepBack(previousStep, taskId) {
  const navigation = useNavigation();

  useEffect(() => {
    if (!previousStep) return undefined;
    return navigation.addListener('beforeRemove', (event) => {
      const isOnStack = navigation.getState().routes.some(({ name }) => name === previousStep);
      if (isOnStack || !BACK_ACTION_TYPES.includes(event.data.action.type)) return;
      event.preventDefault();
      navigation.replace(previousStep, { taskId });
    });
  }, [navigation, previousStep, taskId]);
}
