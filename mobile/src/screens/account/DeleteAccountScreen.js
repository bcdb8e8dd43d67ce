import { useTranslation } from 'react-i18next';
import SupportRow from '../../components/account/SupportRow';
import Banner from '../../components/ui/Banner';
import Button from '../../components/ui/Button';
import Card from '../../components/ui/Card';
import CommandSheet from '../../components/ui/CommandSheet';
import ErrorBanner from '../../components/ui/ErrorBanner';
import InfoRow from '../../components/ui/InfoRow';
import Screen from '../../components/ui/Screen';
import SheetButton from '../../components/ui/SheetButton';
import { useCommand } from '../../hooks/server/useCommand';
import { useOfflineReason } from '../../hooks/server/useOfflineReason';
import { useSession } from '../../hooks/account/useSession';

const CONSEQUENCES = [
  { name: 'settled', icon: 'hourglass-outline', tone: 'warning' },
  { name: 'erased', icon: 'trash-outline', tone: 'danger' },
  { name: 'kept', icon: 'archive-outline', tone: 'brand' },
];

function RequestDeletionButton({ user }) {
  const { t } = useTranslation('account');
  const offlineReason = useOfflineReason();

  const renderSheet = (closeSheet) => (
    <CommandSheet
      commandName="account.requestDeletion"
      destructive
      title={t('deletion.question')}
      message={t('deletion.warning', { email: user.email })}
      confirmTitle={t('deletion.confirm')}
      cancelTitle={t('deletion.cancel')}
      onClose={closeSheet}
    />
  );
  return (
    <SheetButton
      title={t('deletion.request')}
      variant="danger"
      disabledReason={user.role === 'operator' ? t('deletion.operator') : offlineReason}
      renderSheet={renderSheet}
    />
  );
}

function WithdrawDeletionButton() {
  const { t } = useTranslation('account');
  const withdrawal = useCommand('account.withdrawDeletion');

  return (
    <>
      <ErrorBanner message={withdrawal.errorText} />
      <Button
        title={t('deletion.withdraw')}
        loading={withdrawal.isPending}
        disabledReason={withdrawal.disabledReason}
        onPress={withdrawal.run}
      />
    </>
  );
}

export default function DeleteAccountScreen() {
  const { t } = useTranslation('account');
  const { user } = useSession();
  const requestedAt = user.deletionRequestedAt;

  return (
    <Screen
      footer={requestedAt ? <WithdrawDeletionButton /> : <RequestDeletionButton user={user} />}
    >
      {Boolean(requestedAt) && (
        <Banner
          tone="warning"
          title={t('deletion.requestedAt', { requestedAt })}
          message={t('deletion.queued')}
        />
      )}
      <Card title={t('deletion.whatHappens')}>
        {CONSEQUENCES.map(({ name, icon, tone }) => (
          <InfoRow
            key={name}
            emphasized
            icon={icon}
            tone={tone}
            label={t(`deletion.consequences.${name}.title`)}
            description={t(`deletion.consequences.${name}.message`)}
          />
        ))}
      </Card>
      <Card>
        <SupportRow />
      </Card>
    </Screen>
  );
}
