import { NOTICE_KINDS } from '@dasti/domain/notices';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { colors } from '../../constants/theme';
import { useFormatters } from '../../hooks/text/useFormatters';
import { useSession } from '../../hooks/account/useSession';
import CaseTitleText from '../task/CaseTitleText';
import Card from '../ui/Card';
import Chip from '../ui/Chip';
import IconTile from '../ui/IconTile';
import Row from '../ui/Row';
import Stack from '../ui/Stack';
import Text from '../ui/Text';
import { describeNotice } from './describeNotice';
import { getNoticeIcon } from './noticeIcons';

export default function NoticeCard({ notice, now, onPress }) {
  const { t } = useTranslation('inbox');
  const { formatRelativeTime } = useFormatters();
  const { role } = useSession().actor;
  const { kind, taskId } = notice;
  const { title, body } = describeNotice(t, notice);
  const isUnread = notice.readAt === null;
  return (
    <Card onPress={() => onPress(notice)} style={isUnread && styles.unread}>
      <Row align="flex-start">
        <IconTile
          icon={getNoticeIcon(kind)}
          tone={isUnread ? NOTICE_KINDS[kind]?.tone : 'neutral'}
        />
        <Stack gap="xs" fill>
          <Text variant="strong">{title}</Text>
          {role === 'advocate' && taskId !== null && <CaseTitleText taskId={taskId} />}
          <Text color="textSecondary">{body}</Text>
          <Row justify="space-between" gap="sm" wrap>
            <Text variant="caption" color="textSecondary">
              {formatRelativeTime(notice.createdAt, Math.max(now, notice.createdAt))}
            </Text>
            {isUnread && <Chip tone="brand" label={t('unread')} />}
          </Row>
        </Stack>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  unread: { borderColor: colors.actionMuted },
});
