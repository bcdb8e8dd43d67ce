import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Banner from '../../ui/Banner';
import Button from '../../ui/Button';
import ButtonRow from '../../ui/ButtonRow';
import CommandSheet from '../../ui/CommandSheet';
import ReasonSheet from '../ReasonSheet';

export default function ReviewActions({ verification, onDecided }) {
  const { t } = useTranslation('operator');
  const [decision, setDecision] = useState(null);
  const name = verification.fullName;
  const sheetProps = {
    commandName: 'people.reviewVerification',
    input: { verificationId: verification.id, decision },
    onClose: () => setDecision(null),
    onSuccess() {
      setDecision(null);
      onDecided();
    },
  };

  return (
    <>
      {verification.state === 'pending' ? (
        <ButtonRow>
          <Button
            title={t('review.reject')}
            variant="dangerSoft"
            icon="close"
            onPress={() => setDecision('rejected')}
          />
          <Button
            title={t('review.approve')}
            icon="checkmark"
            onPress={() => setDecision('approved')}
          />
        </ButtonRow>
      ) : (
        <Banner
          tone={verification.state === 'approved' ? 'success' : 'warning'}
          title={t(`verificationState.${verification.state}`)}
          message={verification.reason}
        />
      )}
      {decision === 'approved' && (
        <CommandSheet
          title={t('review.approveTitle')}
          message={t(`review.approveMessage.${verification.kind}`, { name })}
          confirmTitle={t('review.approve')}
          {...sheetProps}
        />
      )}
      {decision === 'rejected' && (
        <ReasonSheet
          title={t('review.rejectTitle')}
          hint={t('review.rejectHint', { name })}
          confirmTitle={t('review.reject')}
          destructive
          {...sheetProps}
        />
      )}
    </>
  );
}
