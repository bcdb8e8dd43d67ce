import { useTranslation } from 'react-i18next';

import { useSession } from '../../hooks/account/useSession';
import Button from '../ui/Button';
import ChoicePills from '../ui/ChoicePills';
import DateField from '../ui/DateField';
import Sheet from '../ui/Sheet';

export default function FeedFilterSheet({ visible, onClose, filter, today, onChangeFilter }) {
  const { t } = useTranslation('runner');
  const { courts } = useSession().actor;
  const courtOptions = [
    { value: null, label: t('filter.allCourts') },
    ...courts.map((court) => ({ value: court, label: t(`terms:court.${court}`) })),
  ];
  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      title={t('filter.title')}
      footer={<Button title={t('filter.apply')} onPress={onClose} />}
    >
      {courts.length > 1 && (
        <ChoicePills
          label={t('filter.court')}
          options={courtOptions}
          value={filter.court}
          onChange={(court) => onChangeFilter({ ...filter, court })}
        />
      )}
      <DateField
        label={t('filter.date')}
        value={filter.date}
        minDate={today}
        onChange={(date) => onChangeFilter({ ...filter, date })}
        optional
      />
    </Sheet>
  );
}
