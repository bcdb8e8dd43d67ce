import { formatRupees } from '@dasti/domain/money';
import { useTranslation } from 'react-i18next';

import { getServiceIcon } from '../../task/serviceIcons';
import InfoRow from '../../ui/InfoRow';

/** `serviceType` is undefined until the service has been priced. */
export default function ServiceFeeRow({ code, serviceType, onPress }) {
  const { t } = useTranslation('operator');
  const isActive = serviceType?.active === true;
  return (
    <InfoRow
      icon={getServiceIcon(code)}
      tone={isActive ? 'brand' : 'neutral'}
      label={t(`terms:service.${code}`)}
      description={
        isActive
          ? t('fees.runnerGets', { amountPaise: serviceType.runnerPayoutPaise })
          : t('fees.inactive')
      }
      value={serviceType && formatRupees(serviceType.baseFeePaise)}
      onPress={onPress}
    />
  );
}
