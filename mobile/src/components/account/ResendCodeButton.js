import { SECOND_MS } from '@dasti/domain/durations';
import { useTranslation } from 'react-i18next';
import { useServerNow } from '../../hooks/time/useServerNow';
import Button from '../ui/Button';

export default function ResendCodeButton({ resendAt, loading, onPress }) {
  const { t } = useTranslation('signIn');
  const secondsLeft = Math.ceil((resendAt - useServerNow(SECOND_MS)) / SECOND_MS);
  const isWaiting = secondsLeft > 0;

  return (
    <Button
      title={isWaiting ? t('resendIn', { seconds: secondsLeft }) : t('resendCode')}
      variant="ghost"
      compact
      disabled={isWaiting}
      loading={loading}
      onPress={onPress}
    />
  );
}
