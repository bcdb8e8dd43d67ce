import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCommand } from '../../hooks/useCommand';
import { useVerificationDraft } from '../../hooks/useVerificationDraft';
import Button from '../ui/Button';
import Card from '../ui/Card';
import ConfirmSheet from '../ui/ConfirmSheet';
import Divider from '../ui/Divider';
import InfoRow from '../ui/InfoRow';

function DropCourtSheet({ court, onClose }) {
  const { t } = useTranslation('account');
  const dropCourt = useCommand('account.dropCourt');
  const courtName = t(`terms:court.${court}`);

  async function handleConfirm() {
    if (await dropCourt.run({ court })) onClose();
  }

  return (
    <ConfirmSheet
      visible
      destructive
      title={t('courts.dropQuestion', { courtName })}
      message={t('courts.dropMessage')}
      confirmTitle={t('courts.dropCourt', { courtName })}
      cancelTitle={t('courts.keep')}
      command={dropCourt}
      onConfirm={handleConfirm}
      onClose={onClose}
    />
  );
}

export default function RunnerCourtsCard({ user, courts }) {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const { draft, saveDraft } = useVerificationDraft(user);
  const [courtToDrop, setCourtToDrop] = useState(null);

  function startNewReview() {
    saveDraft(draft ?? {});
    navigation.navigate('Verification');
  }

  function renderCourt(court) {
    const courtName = t(`terms:court.${court}`);
    const dropButton = courts.length > 1 && (
      <Button
        title={t('courts.drop')}
        label={t('courts.dropCourt', { courtName })}
        variant="ghost"
        compact
        onPress={() => setCourtToDrop(court)}
      />
    );
    return <InfoRow key={court} icon="business-outline" label={courtName} trailing={dropButton} />;
  }

  return (
    <Card title={t('labels.courts')}>
      {courts.map(renderCourt)}
      <Divider />
      <InfoRow
        icon="add-circle-outline"
        label={t('verification.newReview')}
        description={t('courts.newReviewDescription')}
        onPress={startNewReview}
      />
      {courtToDrop && <DropCourtSheet court={courtToDrop} onClose={() => setCourtToDrop(null)} />}
    </Card>
  );
}
