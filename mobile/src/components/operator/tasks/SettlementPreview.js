import { formatRupees } from '@dasti/domain/money';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { colors, spacing } from '../../../constants/theme';
import Card from '../../ui/Card';
import InfoRow from '../../ui/InfoRow';

export default function SettlementPreview({ task, plan }) {
  const { t } = useTranslation('operator');
  const { advocatePaise, runnerPaise, marginPaise, gstPaise } = plan;
  const isEarningUnchanged = task.status === 'done' && runnerPaise === 0;
  return (
    <Card
      title={t('settlement.preview')}
      role="group"
      aria-label={t('settlement.preview')}
      aria-live="polite"
      style={styles.card}
    >
      <InfoRow label={t('settlement.advocateGets')} value={formatRupees(advocatePaise)} />
      <InfoRow
        label={t(runnerPaise < 0 ? 'settlement.runnerLoses' : 'settlement.runnerGets')}
        value={isEarningUnchanged ? t('settlement.unchanged') : formatRupees(Math.abs(runnerPaise))}
      />
      <InfoRow
        label={t(marginPaise < 0 ? 'settlement.platformBears' : 'settlement.platformKeeps')}
        value={formatRupees(Math.abs(marginPaise))}
      />
      {gstPaise < 0 && (
        <InfoRow label={t('settlement.gstReversed')} value={formatRupees(-gstPaise)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, padding: spacing.md, backgroundColor: colors.tint },
});
