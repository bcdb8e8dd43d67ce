import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/text/useFormatters';
import { useSession } from '../../hooks/account/useSession';
import CommandSheet from '../ui/CommandSheet';
import Banner from '../ui/Banner';
import Chip from '../ui/Chip';
import InfoRow from '../ui/InfoRow';
import SheetButton from '../ui/SheetButton';
import Stack from '../ui/Stack';
import Text from '../ui/Text';

function WithdrawButton({ disputeId }) {
  const { t } = useTranslation('task');
  return (
    <SheetButton
      title={t('disputes.withdraw')}
      variant="secondary"
      compact
      renderSheet={(closeSheet) => (
        <CommandSheet
          commandName="disputes.withdrawDispute"
          input={{ disputeId }}
          title={t('disputes.withdrawTitle')}
          message={t('disputes.withdrawMessage')}
          confirmTitle={t('disputes.withdraw')}
          onClose={closeSheet}
        />
      )}
    />
  );
}

export default function DisputeItem({ dispute, children }) {
  const { t } = useTranslation('task');
  const { formatInstant } = useFormatters();
  const isAuthor = dispute.raisedBy === useSession().actor.id;
  const isOpen = dispute.state === 'open';
  return (
    <Stack gap="sm">
      <InfoRow
        label={t(`disputes.reportedBy.${isAuthor ? 'self' : dispute.raisedByRole}`)}
        description={formatInstant(dispute.createdAt)}
        trailing={
          <Chip tone={isOpen ? 'danger' : 'neutral'} label={t(`disputes.state.${dispute.state}`)} />
        }
        emphasized
      />
      <Text selectable>{dispute.text}</Text>
      {isOpen ? (
        <Text variant="caption" color="textSecondary">
          {t('disputes.openHint')}
        </Text>
      ) : (
        <Banner
          tone="neutral"
          icon="checkmark-circle"
          title={t(`disputes.outcome.${dispute.outcome}`)}
          message={dispute.resolution}
        />
      )}
      {isOpen && isAuthor && <WithdrawButton disputeId={dispute.id} />}
      {children}
    </Stack>
  );
}
