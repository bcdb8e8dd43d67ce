import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform } from 'react-native';

import IconButton from '../../components/ui/IconButton';

/**
 * Makes the header's and Android's Back go to `previousStep`, which is not on the stack when a draft
 * was resumed at a later step. Without a `previousStep`, Back keeps its default behaviour.
 */
export function useStepBack(previousStep, taskId) {
  const { t } = useTranslation('ui');
  const navigation = useNavigation();
  const stepBack = useCallback(
    () => navigation.popTo(previousStep, { taskId }),
    [navigation, previousStep, taskId],
  );

  useLayoutEffect(() => {
    if (!previousStep) return;
    const backButton = <IconButton icon="arrow-back" label={t('back')} onPress={stepBack} />;
    navigation.setOptions({ headerLeft: () => backButton });
  }, [navigation, previousStep, stepBack, t]);

  useFocusEffect(
    useCallback(() => {
      if (!previousStep || Platform.OS !== 'android') return undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        stepBack();
        return true;
      });
      return () => subscription.remove();
    }, [previousStep, stepBack]),
  );
}
