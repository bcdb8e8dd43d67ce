import { useTranslation } from 'react-i18next';

import IconTile from '../ui/IconTile';
import Row from '../ui/Row';
import Stack from '../ui/Stack';
import Text from '../ui/Text';
import { getServiceIcon } from './serviceIcons';

/** `children` go under the task's reference, and `trailing` at the end of the row. */
export default function TaskCardHeader({ task, trailing, children }) {
  const { t } = useTranslation();
  return (
    <Row>
      <IconTile icon={getServiceIcon(task.service)} />
      <Stack gap="none" fill>
        <Text variant="strong">{t(`terms:service.${task.service}`)}</Text>
        <Text variant="caption" color="textSecondary">
          {`${t(`terms:court.${task.court}`)} · ${task.reference}`}
        </Text>
        {children}
      </Stack>
      {trailing}
    </Row>
  );
}
