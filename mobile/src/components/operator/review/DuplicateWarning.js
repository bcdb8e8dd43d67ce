import { useTranslation } from 'react-i18next';

import { useCommandQuery } from '../../../hooks/server/useCommandQuery';
import Banner from '../../ui/Banner';
import PersonRow from '../people/PersonRow';

export default function DuplicateWarning({ verificationId }) {
  const { t } = useTranslation('operator');
  const { data, status, retry } = useCommandQuery('people.findDuplicates', { verificationId });

  if (status === 'loading')
    return <Banner tone="neutral" message={t('review.duplicateCheckRunning')} />;
  if (!data)
    return (
      <Banner
        tone="warning"
        message={t('review.duplicateCheckFailed')}
        action={{ title: t('ui:retry'), onPress: retry }}
      />
    );
  if (data.duplicates.length === 0)
    return <Banner tone="success" message={t('review.noDuplicates')} />;
  return data.duplicates.map((person) => (
    <Banner
      key={`${person.field}/${person.id}`}
      tone="warning"
      title={t(`review.duplicate.${person.field}`)}
    >
      <PersonRow person={person} />
    </Banner>
  ));
}
