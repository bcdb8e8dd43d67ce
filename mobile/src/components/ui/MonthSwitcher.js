import { formatMonth } from '@dasti/domain/dateFormat';
import { addMonthsToMonth } from '@dasti/domain/istDates';
import { useTranslation } from 'react-i18next';

import IconButton from './IconButton';
import Row from './Row';
import Text from './Text';

export default function MonthSwitcher({ month, onChange, minMonth, maxMonth }) {
  const { t, i18n } = useTranslation('ui');
  return (
    <Row justify="space-between">
      <IconButton
        icon="chevron-back"
        label={t('previousMonth')}
        disabled={Boolean(minMonth) && month <= minMonth}
        onPress={() => onChange(addMonthsToMonth(month, -1))}
      />
      <Text variant="heading" align="center" aria-live="polite">
        {formatMonth(month, i18n.language)}
      </Text>
      <IconButton
        icon="chevron-forward"
        label={t('nextMonth')}
        disabled={Boolean(maxMonth) && month >= maxMonth}
        onPress={() => onChange(addMonthsToMonth(month, 1))}
      />
    </Row>
  );
}
