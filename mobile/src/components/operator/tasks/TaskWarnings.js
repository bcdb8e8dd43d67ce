import { useTranslation } from 'react-i18next';

import { useServerNow } from '../../../hooks/time/useServerNow';
import Banner from '../../ui/Banner';
import { listTaskWarnings } from './listTaskWarnings';

export default function TaskWarnings({ task }) {
  const { t } = useTranslation('operator');
  const now = useServerNow();
  return listTaskWarnings(task, now).map((kind) => (
    <Banner key={kind} tone="warning" message={t(`oversight.warning.${kind}`)} />
  ));
}
