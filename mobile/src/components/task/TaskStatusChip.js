import { useTranslation } from 'react-i18next';

import Chip from '../ui/Chip';
import { STATUS_APPEARANCES } from './statusAppearances';

export default function TaskStatusChip({ status }) {
  const { t } = useTranslation();
  return <Chip label={t(`terms:status.${status}`)} {...STATUS_APPEARANCES[status]} />;
}
