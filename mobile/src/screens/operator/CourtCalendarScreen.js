import { COURT_CODES } from '@dasti/domain/courts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { COURT_CALENDARS_QUERY } from '../../api/queries/operator';
import CalendarEditor from '../../components/operator/calendar/CalendarEditor';
import { buildCalendars } from '../../components/operator/calendar/calendarEdits';
import DataState from '../../components/ui/DataState';
import Screen from '../../components/ui/Screen';
import SegmentedTabs from '../../components/ui/SegmentedTabs';
import { useLiveList } from '../../hooks/server/useLiveList';

export default function CourtCalendarScreen() {
  const { t } = useTranslation('operator');
  const [court, setCourt] = useState(COURT_CODES[0]);
  const list = useLiveList(COURT_CALENDARS_QUERY, { pageSize: COURT_CODES.length });
  const data = list.status === 'ready' ? buildCalendars(list.items) : null;
  const tabs = COURT_CODES.map((value) => ({ value, label: t(`terms:court.${value}`) }));
  return (
    <Screen cachedAt={list.cachedAt}>
      <SegmentedTabs
        label={t('oversight.filter.court')}
        options={tabs}
        value={court}
        onChange={setCourt}
      />
      <DataState query={{ ...list, data, retry: list.refresh }} skeletonShape="cards">
        {(calendars) => <CalendarEditor calendars={calendars} court={court} />}
      </DataState>
    </Screen>
  );
}
