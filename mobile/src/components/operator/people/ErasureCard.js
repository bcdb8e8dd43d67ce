import { formatRupees } from '@dasti/domain/money';
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useCommandQuery } from '../../../hooks/server/useCommandQuery';
import Card from '../../ui/Card';
import DataState from '../../ui/DataState';
import InfoRow from '../../ui/InfoRow';
import SheetButton from '../../ui/SheetButton';
import Text from '../../ui/Text';
import AgeText from '../AgeText';
import CommandSheet from '../../ui/CommandSheet';

/** Blockers of the other kinds are settled on their task's screen. */
const SECTION_BY_BLOCKER_KIND = {
  earning: 'Payouts',
  payout: 'Payouts',
  payment: 'NeedsAttention',
  refund: 'NeedsAttention',
};

export default function ErasureCard({ person }) {
  const { t } = useTranslation('operator');
  const navigation = useNavigation();
  const query = useCommandQuery('people.getErasureBlockers', { userId: person.id });
  useFocusEffect(query.retry);

  function renderBlocker({ kind, id, taskId, reference, amountPaise }) {
    const section = SECTION_BY_BLOCKER_KIND[kind];
    return (
      <InfoRow
        key={`${kind}/${id}`}
        icon="alert-circle-outline"
        tone="warning"
        label={t(`erasure.blocker.${kind}`)}
        description={reference}
        value={amountPaise === null ? undefined : formatRupees(amountPaise)}
        onPress={() =>
          section ? navigation.navigate(section) : navigation.navigate('TaskDetail', { taskId })
        }
      />
    );
  }

  return (
    <DataState query={query} skeletonCount={1} compact>
      {({ blockers }) => (
        <Card title={t('erasure.title')} action={<AgeText since={person.deletionRequestedAt} />}>
          {blockers.map(renderBlocker)}
          {blockers.length === 0 && <Text color="textSecondary">{t('erasure.noBlockers')}</Text>}
          <SheetButton
            title={t('erasure.erase')}
            variant="danger"
            icon="trash-outline"
            disabledReason={blockers.length > 0 && t('erasure.settleFirst')}
            renderSheet={(closeSheet) => (
              <CommandSheet
                commandName="people.eraseUser"
                input={{ userId: person.id }}
                title={t('erasure.erase')}
                message={t('erasure.message', { name: person.fullName ?? person.email })}
                confirmTitle={t('erasure.confirm')}
                destructive
                onClose={closeSheet}
              />
            )}
          />
        </Card>
      )}
    </DataState>
  );
}
