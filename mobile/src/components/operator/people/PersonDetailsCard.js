import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { getRunnerProfilePath } from '../../../api/queries/paths';
import { useFormatters } from '../../../hooks/text/useFormatters';
import { useLiveDocument } from '../../../hooks/server/useLiveDocument';
import Card from '../../ui/Card';
import Chip from '../../ui/Chip';
import Detail from '../../ui/Detail';
import Divider from '../../ui/Divider';
import InfoRow from '../../ui/InfoRow';
import CallRow from './CallRow';
import PersonSummary from './PersonSummary';

export default function PersonDetailsCard({ person }) {
  const { t } = useTranslation('operator');
  const { formatInstant } = useFormatters();
  const navigation = useNavigation();
  const runnerProfile = useLiveDocument(
    person.role === 'runner' ? getRunnerProfilePath(person.id) : null,
  ).data;
  const { verificationId } = person;
  return (
    <Card>
      <PersonSummary person={person} />
      <Divider />
      <Detail label={t('person.enrolmentId')} value={person.enrolmentId} />
      {runnerProfile && (
        <>
          <Detail
            label={t('person.courts')}
            value={runnerProfile.courts.map((court) => t(`terms:court.${court}`)).join(', ')}
          />
          <Detail label={t('person.upiId')} value={runnerProfile.upiId} />
          <Chip
            tone={runnerProfile.abandonedTaskCount > 0 ? 'warning' : 'neutral'}
            icon="hand-left-outline"
            label={t('person.abandonedTasks', { count: runnerProfile.abandonedTaskCount })}
          />
        </>
      )}
      <Detail label={t('person.joinedAt')} value={formatInstant(person.createdAt)} />
      {Boolean(person.phone) && <CallRow phone={person.phone} />}
      {verificationId && (
        <InfoRow
          icon="id-card-outline"
          label={t('person.openVerification')}
          onPress={() => navigation.navigate('Review', { verificationId })}
        />
      )}
    </Card>
  );
}
