import { formatRupees } from '@dasti/domain/money';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radii, tones } from '../../constants/theme';
import { useDayLabel } from '../../hooks/runner/useDayLabel';
import TaskCardHeader from '../task/TaskCardHeader';
import Card from '../ui/Card';
import Chip from '../ui/Chip';
import Row from '../ui/Row';
import Text from '../ui/Text';
import { useIsLargeText } from '../../hooks/layout/useIsLargeText';

/** A task with `isRemoved` is covered in place, so the cards below it do not move. */
function FeedCard({ task, today, onPress }) {
  const { t } = useTranslation('runner');
  const getDayLabel = useDayLabel(today);
  const isDueToday = task.filingDate === today;
  const isPayoutStacked = useIsLargeText();
  const payoutText = (
    <Text variant="title" color="success" style={styles.payout}>
      {formatRupees(task.payoutPaise)}
    </Text>
  );
  return (
    <Card onPress={() => onPress(task)} label={task.isRemoved ? t('feed.removed') : undefined}>
      <TaskCardHeader task={task} trailing={!isPayoutStacked && payoutText}>
        {isPayoutStacked && payoutText}
      </TaskCardHeader>
      <Row justify="space-between" gap="sm" wrap>
        <Chip
          tone={isDueToday ? 'warning' : 'brand'}
          icon={isDueToday ? 'alarm' : 'calendar'}
          label={getDayLabel(task.filingDate)}
        />
        <Text variant={task.courtFeePaise > 0 ? 'captionStrong' : 'caption'} color="textSecondary">
          {task.courtFeePaise > 0
            ? t('feed.courtFee', { amountPaise: task.courtFeePaise })
            : t('feed.noCourtFee')}
        </Text>
      </Row>
      {task.isRemoved && (
        <View style={[StyleSheet.absoluteFill, styles.cover]}>
          <Text variant="strong" color="textSecondary">
            {t('feed.removed')}
          </Text>
        </View>
      )}
    </Card>
  );
}

export default memo(FeedCard);

const styles = StyleSheet.create({
  payout: { flexShrink: 0 },
  cover: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    backgroundColor: tones.neutral.backgroundColor,
  },
});
