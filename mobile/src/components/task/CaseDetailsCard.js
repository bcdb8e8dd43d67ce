import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/text/useFormatters';
import Card from '../ui/Card';
import Detail from '../ui/Detail';
import Text from '../ui/Text';

export default function CaseDetailsCard({ task }) {
  const { t } = useTranslation('task');
  const { formatDate } = useFormatters();
  const { nextHearingDate, copyCount, copyUrgency } = task;
  return (
    <Card title={t('case.title')}>
      <Text variant="heading" selectable>
        {task.caseTitle}
      </Text>
      <Detail
        label={t('case.caseNumber')}
        value={task.isCaseNumberPending ? t('case.numberPending') : task.caseNumber}
      />
      <Detail label={t('case.cnr')} value={task.cnr} />
      <Detail label={t('case.courtRoom')} value={task.courtRoom} />
      <Detail label={t('case.partyToServe')} value={task.partyToServe} />
      <Detail
        label={t('case.nextHearingDate')}
        value={nextHearingDate && formatDate(nextHearingDate)}
      />
      <Detail label={t('case.papersToCopy')} value={task.papersToCopy} />
      <Detail label={t('case.copyCount')} value={copyCount && String(copyCount)} />
      <Detail
        label={t('case.copyUrgency')}
        value={copyUrgency && t(`case.urgency.${copyUrgency}`)}
      />
      <Detail label={t('case.instructions')} value={task.instructions} />
    </Card>
  );
}
