import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useVerificationDraft } from '../../hooks/account/useVerificationDraft';
import CommandSheet from '../ui/CommandSheet';
import Button from '../ui/Button';
import Card from '../ui/Card';
import Divider from '../ui/Divider';
import InfoRow from '../ui/InfoRow';

function DropCourtSheet({ court, onClose }) {
  const { t } = useTranslation('account');
  const courtName = t(`terms:court.${court}`);
  return (
    <CommandSheet
      commandName="account.dropCourt"
      input={{ court }}
      destructive
      title={t('courts.dropQuestion', { courtName })}
      message={t('courts.dropMessage')}
      confirmTitle={t('courts.dropCourt', { courtName })}
      cancelTitle={t('courts.keep')}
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
