import { useNavigation } from '@react-navigation/native';
import { createContext, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import uuid from 'react-native-uuid';

import { useLocalDrafts } from '../../hooks/advocate/useLocalDrafts';
import { useSession } from '../../hooks/account/useSession';
import ConfirmSheet from '../ui/ConfirmSheet';
import { EMPTY_FORM_VALUES } from '../wizard/draftValues';

/** Holds the handler of every "Post a task" button. */
export const NewTaskContext = createContext(null);

export default function NewTaskProvider({ children }) {
  const { t } = useTranslation('advocate');
  const navigation = useNavigation();
  const { user, actor } = useSession();
  const { isLoaded, putLocalDraft } = useLocalDrafts();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const state = user.verificationState === 'pending' ? 'pending' : 'required';

  // Memoised because this component renders on each keystroke in the wizard, and Home must not.
  const startTask = useCallback(() => {
    if (!actor.isApproved) {
      setIsSheetVisible(true);
    } else if (isLoaded) {
      const taskId = uuid.v4();
      putLocalDraft({ id: taskId, values: EMPTY_FORM_VALUES });
      navigation.navigate('DraftCourt', { taskId });
    }
  }, [actor.isApproved, isLoaded, navigation, putLocalDraft]);

  function handleConfirm() {
    setIsSheetVisible(false);
    if (state === 'required') navigation.navigate('Verification');
  }

  return (
    <NewTaskContext value={startTask}>
      {children}
      <ConfirmSheet
        visible={isSheetVisible && !actor.isApproved}
        title={t(`unverified.${state}.title`)}
        message={t(`unverified.${state}.message`)}
        confirmTitle={t(`unverified.${state}.confirm`)}
        onConfirm={handleConfirm}
        onClose={() => setIsSheetVisible(false)}
      />
    </NewTaskContext>
  );
}
