import { COURT_CODES } from '@dasti/domain/courts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import CalendarEditor from '../../components/operator/calendar/CalendarEditor';
import DataState from '../../components/ui/DataState';
import Screen from '../../components/ui/Screen';
import SegmentedTabs from '../../components/ui/SegmentedTabs';
import { useLiveDocument } from '../../hooks/useLiveDocument';

const EMPTY_CALENDAR = { closures: [], workingDays: [], cutoffTime: null };

export default function CourtCalendarScreen() {
  const { t } = useTranslation('operator');
  const [court, setCourt] = useState(COURT_CODES[0]);
  const query = useLiveDocument(`courtCalendars/${court}`);
  const data = query.data ?? (query.status === 'ready' ? EMPTY_CALENDAR : null);
  const tabs = COURT_CODES.map((value) => ({ value, label: t(`terms:court.${value}`) }));
  return (
    <Screen cachedAt={query.cachedAt}>
      <SegmentedTabs
        label={t('oversight.filter.court')}
        options={tabs}
        value={court}
        onChange={setCourt}
      />
      <DataState query={{ ...query, data }}>
        {({ closures, workingDays, cutoffTime }) => (
          <CalendarEditor calendar={{ court, closures, workingDays, cutoffTime }} />
        )}
      </DataState>
    </Screen>
  );
}
