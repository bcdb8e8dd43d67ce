import { useContext } from 'react';
import { useTranslation } from 'react-i18next';

import IconButton from '../components/ui/IconButton';
import { useIsWideLayout } from '../hooks/layout/useIsWideLayout';
import AppHeader from './AppHeader';
import { OpenDrawerContext } from './OpenDrawerContext';

export default function OperatorHeader({ options }) {
  const { t } = useTranslation('operator');
  const isWide = useIsWideLayout();
  const openDrawer = useContext(OpenDrawerContext);
  const menuButton = <IconButton icon="menu" label={t('openMenu')} onPress={openDrawer} />;
  if (isWide) return <AppHeader options={options} />;
  return <AppHeader options={options} eyebrow={t('desk')} leading={menuButton} />;
}
