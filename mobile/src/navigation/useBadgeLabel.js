import { useTranslation } from 'react-i18next';

import { formatPagedCount } from '../components/ui/formatPagedCount';

/** The accessible name of a control that shows `label` and a CountBadge with the props `badge`. */
export function useBadgeLabel(label, badge) {
  const { t } = useTranslation('ui');
  if (!badge?.count) return label;
  return t('labelWithBadge', { label, badgeCount: formatPagedCount(badge) });
}
