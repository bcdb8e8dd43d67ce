import { quoteFees } from '@dasti/domain/fees';
import { SERVICE_CATEGORIES } from '@dasti/domain/services';
import { useTranslation } from 'react-i18next';

import { getServiceIcon } from '../task/serviceIcons';
import ChoicePills from '../ui/ChoicePills';
import SwitchRow from '../ui/SwitchRow';
import OptionCard from './OptionCard';

/** A choice between only these two is shown as a switch. */
const RC_SWITCH_CODES = ['PF', 'PF_RC'];

function SubTypeChoice({ activeCodes, service, onChange }) {
  const { t } = useTranslation('wizard');
  if (activeCodes.every((code) => RC_SWITCH_CODES.includes(code))) {
    const hasAlternative = activeCodes.length > 1;
    return (
      <SwitchRow
        label={t('service.withRc')}
        description={hasAlternative ? t('service.withRcHint') : t('service.noAlternative')}
        disabled={!hasAlternative}
        value={service === 'PF_RC'}
        onChange={(withRc) => onChange(withRc ? 'PF_RC' : 'PF')}
      />
    );
  }
  const options = activeCodes.map((code) => ({
    value: code,
    label: t([`service.subType.${code}`, `terms:service.${code}`]),
  }));
  return (
    <ChoicePills label={t('service.kind')} options={options} value={service} onChange={onChange} />
  );
}

/** A service category with its price. `service` is the draft's service code, or null. */
export default function ServiceOption({ category, baseFees, service, onChange }) {
  const { t } = useTranslation('wizard');
  const { codes } = SERVICE_CATEGORIES[category];
  const activeCodes = codes.filter((code) => code in baseFees);
  const isSelected = activeCodes.includes(service);

  function describePrice() {
    if (activeCodes.length === 0) return t('service.inactive');
    const fees = (isSelected ? [service] : activeCodes).map((code) => baseFees[code]);
    const { totalPaise } = quoteFees({ baseFeePaise: Math.min(...fees) });
    return t(new Set(fees).size > 1 ? 'service.priceFrom' : 'service.price', { totalPaise });
  }

  return (
    <OptionCard
      icon={getServiceIcon(codes[0])}
      label={t(`terms:serviceCategory.${category}`)}
      description={describePrice()}
      isSelected={isSelected}
      disabled={activeCodes.length === 0}
      onPress={() => onChange(isSelected ? service : activeCodes[0])}
    >
      {codes.length > 1 && (
        <SubTypeChoice activeCodes={activeCodes} service={service} onChange={onChange} />
      )}
    </OptionCard>
  );
}
