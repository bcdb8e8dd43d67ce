import { useTranslation } from 'react-i18next';

import IconButton from '../components/ui/IconButton';
import AppHeader from './AppHeader';

export default function StackHeader({ options, navigation, back }) {
  const { t } = useTranslation('ui');
  const backButton = <IconButton icon="arrow-back" label={t('back')} onPress={navigation.goBack} />;
  return <AppHeader options={options} leading={back && backButton} />;
}
