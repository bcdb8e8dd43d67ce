import { getStateBarName } from '@dasti/domain/indianStates';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../hooks/account/useSession';
import Button from '../ui/Button';
import Card from '../ui/Card';
import DataState from '../ui/DataState';
import Detail from '../ui/Detail';
import EmptyState from '../ui/EmptyState';
import Screen from '../ui/Screen';
import { formatPhone } from './formatPhone';
import { describeVerification } from './verificationStates';

function SubmissionCard({ verification }) {
  const { t, i18n } = useTranslation('account');
  const { fullName, enrolmentId, stateBar, phone, courts, kind, idNumberMasked } = verification;

  return (
    <Card title={t('verification.sentAt', { submittedAt: verification.submittedAt })}>
      <Detail label={t('labels.fullName')} value={fullName} />
      <Detail label={t('labels.enrolmentId')} value={enrolmentId} />
      <Detail
        label={t('labels.stateBar')}
        value={stateBar && getStateBarName(stateBar, i18n.language)}
      />
      <Detail label={t('labels.phone')} value={formatPhone(phone)} />
      <Detail label={t('labels.aadhaar')} value={kind === 'aadhaar' ? idNumberMasked : null} />
      <Detail
        label={t('labels.courts')}
        value={courts?.map((court) => t(`terms:court.${court}`)).join(', ')}
      />
    </Card>
  );
}

/** A submission that is pending or approved. */
export default function VerificationStatus({ verificationQuery, onEdit, onContinue }) {
  const { t } = useTranslation('account');
  const { user, actor } = useSession();
  const { state, tone, icon, titleKey, messageKey } = describeVerification(user);
  const isRenewal = state === 'pending' && actor.isApproved;

  return (
    <Screen
      cachedAt={verificationQuery.cachedAt}
      footer={<Button title={t('verification.continue')} onPress={onContinue} />}
    >
      <EmptyState
        icon={icon}
        tone={tone}
        title={t(titleKey)}
        message={t(isRenewal ? 'verification.keepWorking' : messageKey)}
      />
      {Boolean(user.verificationId) && (
        <DataState query={verificationQuery} skeletonShape="cards" skeletonCount={1} compact>
          {(verification) => <SubmissionCard verification={verification} />}
        </DataState>
      )}
      {(state === 'pending' || user.role === 'runner') && (
        <Button
          title={t(state === 'pending' ? 'verification.correct' : 'verification.newReview')}
          icon="create-outline"
          variant="secondary"
          onPress={onEdit}
        />
      )}
    </Screen>
  );
}
