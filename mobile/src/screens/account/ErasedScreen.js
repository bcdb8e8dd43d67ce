import { useTranslation } from 'react-i18next';
import BrandCard from '../../components/account/BrandCard';
import BrandScreen from '../../components/account/BrandScreen';
import Button from '../../components/ui/Button';
import { signOut } from '../../store/signOut';

export default function ErasedScreen() {
  const { t } = useTranslation('account');
  return (
    <BrandScreen>
      <BrandCard title={t('erased.title')} subtitle={t('erased.message')}>
        <Button title={t('erased.action')} onPress={signOut} />
      </BrandCard>
    </BrandScreen>
  );
}
