import { useTranslation } from 'react-i18next';

import IconButton from '../components/ui/IconButton';
import { useIsWideLayout } from '../hooks/layout/useIsWideLayout';
import AppHeader from './AppHeader';

export default function OperatorHeader({ options, navigation }) {
  const { t } = useTranslation('operator');
  const isWide = useIsWideLayout();
  const menuButton = (
    <IconButton icon="menu" label={t('openMenu')} onPress={navigation.openDrawer} />
  );
  if (isWide) return <AppHeader options={options} />;
  return <AppHeader options={options} eyebrow={t('desk')} leading={menuButton} />;
}
