import { isPaymentConfirming } from '@dasti/domain/taskGuards';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useTaskActions } from '../../hooks/task/useTaskActions';
import Chip from '../ui/Chip';
import IconButton from '../ui/IconButton';
import Row from '../ui/Row';
import Text from '../ui/Text';
import Touchable from '../ui/Touchable';
import { describeCourtAndService, getDraftTitle } from '../wizard/draftValues';
import { getResumeRoute } from '../wizard/wizardSteps';

export default function DraftRow({ draft, onDiscard }) {
  const { t } = useTranslation('advocate');
  const navigation = useNavigation();
  const task = draft.task ?? {};
  const isConfirming = isPaymentConfirming(task, useTaskActions(task).now);
  const title = getDraftTitle(t, draft.values);

  return (
    <Row>
      <Touchable
        onPress={() => navigation.navigate(getResumeRoute(draft), { taskId: draft.id })}
        style={styles.summary}
      >
        {isConfirming && (
          <Chip tone="info" icon="hourglass" label={t('payment:confirming.title')} />
        )}
        {!isConfirming && task.pendingPayment && (
          <Chip tone="warning" icon="warning" label={t('payment:unanswered.title')} />
        )}
        <Text variant="strong" color="action" numberOfLines={1}>
          {title}
        </Text>
        <Text variant="caption" color="textSecondary">
          {describeCourtAndService(t, draft.values)}
        </Text>
      </Touchable>
      {!isConfirming && (
        <IconButton
          icon="trash-outline"
          tone="neutral"
          label={t('drafts.discardNamed', { title })}
          onPress={onDiscard}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1, justifyContent: 'center', gap: 2 },
});
