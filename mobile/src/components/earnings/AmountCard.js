import { formatRupees } from '@dasti/domain/money';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MONEY_STATE_APPEARANCES } from '../payment/moneyStateAppearances';
import Card from '../ui/Card';
import Chip from '../ui/Chip';
import InfoRow from '../ui/InfoRow';
import Row from '../ui/Row';
import Stack from '../ui/Stack';
import Text from '../ui/Text';

/** The layout of every line in Earnings. Falsy `notes` are skipped. */
export default function AmountCard({ icon, title, subtitle, amountPaise, state, notes, onPress }) {
  const { t } = useTranslation('earnings');
  const visibleNotes = notes.filter(Boolean);
  return (
    <Card onPress={onPress}>
      <InfoRow
        icon={icon}
        tone={amountPaise < 0 ? 'danger' : 'brand'}
        label={title}
        description={subtitle}
        value={formatRupees(amountPaise)}
        emphasized
      />
      <Row justify="space-between" gap="sm" wrap>
        <Chip label={t(`state.${state}`)} {...MONEY_STATE_APPEARANCES[state]} />
        <Stack gap="none" style={styles.notes}>
          {visibleNotes.map((note) => (
            <Text key={note} variant="caption" color="textSecondary">
              {note}
            </Text>
          ))}
        </Stack>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  notes: { maxWidth: '100%' },
});
