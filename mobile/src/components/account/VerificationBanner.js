import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useOwnVerification } from '../../hooks/account/useOwnVerification';
import { useSession } from '../../hooks/account/useSession';
import Banner from '../ui/Banner';
import { describeVerification } from './verificationStates';

const ACTION_KEYS = { missing: 'verification.start', rejected: 'verification.resubmit' };

/** Says what stands between the user and their work. Renders nothing once they are approved. */
export default function VerificationBanner() {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const { user, actor } = useSession();
  const { state, tone, icon, titleKey, messageKey } = describeVerification(user);
  const needsReason = state === 'rejected' && !actor.isApproved;
  const reason = useOwnVerification(needsReason ? user.verificationId : null).data?.reason;
  if (actor.isApproved) return null;

  const action = ACTION_KEYS[state] && {
    title: t(ACTION_KEYS[state]),
    variant: 'primary',
    onPress: () => navigation.navigate('Verification'),
  };
  return (
    <Banner
      tone={tone}
      icon={icon}
      title={t(titleKey)}
      message={reason ? t('verification.rejectionReason', { reason }) : t(messageKey)}
      action={action}
    />
  );
}
