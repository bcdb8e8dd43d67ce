import { getStateBarName } from '@dasti/domain/indianStates';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../../hooks/text/useFormatters';
import { formatPhone } from '../../account/formatPhone';
import Avatar from '../../ui/Avatar';
import Card from '../../ui/Card';
import Chip from '../../ui/Chip';
import Detail from '../../ui/Detail';
import Divider from '../../ui/Divider';
import InfoRow from '../../ui/InfoRow';

export default function SubmissionCard({ verification }) {
  const { t, i18n } = useTranslation('operator');
  const { formatInstant } = useFormatters();
  const { kind, fullName, stateBar, courts, consentedAt } = verification;
  return (
    <Card>
      <InfoRow
        leading={<Avatar name={fullName} />}
        label={fullName}
        description={t(`review.kind.${kind}`)}
        emphasized
      />
      <Divider />
      <Detail label={t('person.enrolmentId')} value={verification.enrolmentId} />
      <Detail
        label={t('review.stateBar')}
        value={stateBar && getStateBarName(stateBar, i18n.language)}
      />
      <Detail
        label={t('review.aadhaar')}
        value={kind === 'aadhaar' && verification.idNumberMasked}
      />
      <Detail label={t('person.phone')} value={formatPhone(verification.phone)} />
      <Detail
        label={t('person.courts')}
        value={courts?.map((court) => t(`terms:court.${court}`)).join(', ')}
      />
      <Detail label={t('person.email')} value={verification.email} />
      <Detail label={t('review.submittedAt')} value={formatInstant(verification.submittedAt)} />
      {consentedAt && (
        <Chip tone="success" icon="checkmark-circle" label={t('review.consentGiven')} />
      )}
    </Card>
  );
}
