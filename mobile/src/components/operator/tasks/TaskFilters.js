import { COURT_CODES } from '@dasti/domain/courts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PAID_TASK_STATUSES } from '../../../api/queries/operator';
import { useFormatters } from '../../../hooks/text/useFormatters';
import Button from '../../ui/Button';
import ChoicePills from '../../ui/ChoicePills';
import DateField from '../../ui/DateField';
import Row from '../../ui/Row';
import Sheet from '../../ui/Sheet';

export default function TaskFilters({ filters, onChange }) {
  const { t } = useTranslation('operator');
  const { formatDate } = useFormatters();
  const [isOpen, setIsOpen] = useState(false);
  const setFilter = (name, value) => onChange({ ...filters, [name]: value });
  const closeSheet = () => setIsOpen(false);

  const labelFormatters = {
    status: (status) => t(`terms:status.${status}`),
    court: (court) => t(`terms:court.${court}`),
    filingDate: (date) => formatDate(date),
  };

  function renderPills(name, values) {
    const options = values.map((value) => ({ value, label: labelFormatters[name](value) }));
    return (
      <ChoicePills
        label={t(`oversight.filter.${name}`)}
        options={[{ value: null, label: t('oversight.any') }, ...options]}
        value={filters[name]}
        onChange={(value) => setFilter(name, value)}
      />
    );
  }

  function renderActiveFilter([name, value]) {
    const title = labelFormatters[name](value);
    return (
      <Button
        key={name}
        title={title}
        label={t('oversight.removeFilter', { title })}
        icon="close"
        compact
        onPress={() => setFilter(name, null)}
      />
    );
  }

  return (
    <Row gap="sm" wrap>
      <Button
        title={t('oversight.filters')}
        variant="secondary"
        icon="options-outline"
        compact
        onPress={() => setIsOpen(true)}
      />
      {Object.entries(filters)
        .filter(([, value]) => value)
        .map(renderActiveFilter)}
      <Sheet
        visible={isOpen}
        title={t('oversight.filters')}
        onClose={closeSheet}
        footer={<Button title={t('oversight.showTasks')} onPress={closeSheet} />}
      >
        {renderPills('status', PAID_TASK_STATUSES)}
        {renderPills('court', COURT_CODES)}
        <DateField
          label={t('oversight.filter.filingDate')}
          optional
          value={filters.filingDate}
          onChange={(date) => setFilter('filingDate', date)}
        />
      </Sheet>
    </Row>
  );
}
