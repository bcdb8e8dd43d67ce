import { DAY_MS } from '@dasti/domain/durations';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/text/useFormatters';
import { useServerNow } from '../../hooks/time/useServerNow';
import Text from '../ui/Text';

/** How long an item has waited since the instant `since`. It turns red after a day. */
export default function AgeText({ since }) {
  const { t } = useTranslation('operator');
  const { formatRelativeTime } = useFormatters();
  // `useServerNow` ticks once a minute, so a new item can be ahead of it.
  const now = Math.max(useServerNow(), since);
  const dayCount = Math.floor((now - since) / DAY_MS);
  return (
    <Text variant="captionStrong" color={dayCount > 0 ? 'danger' : 'textSecondary'}>
      {dayCount > 0 ? t('daysAgo', { count: dayCount }) : formatRelativeTime(since, now)}
    </Text>
  );
}
