import { formatTimeOfDay } from '@dasti/domain/dateFormat';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../../hooks/text/useFormatters';
import { useToday } from '../../../hooks/time/useToday';
import Card from '../../ui/Card';
import InfoRow from '../../ui/InfoRow';
import MonthCalendar from '../../ui/MonthCalendar';
import Text from '../../ui/Text';
import Columns from '../Columns';
import { isClosedDay, listExceptions } from './calendarEdits';
import CutoffSheet from './CutoffSheet';
import DaySheet from './DaySheet';

/** Edits the calendar of `court`. `calendars` is a buildCalendars result. */
export default function CalendarEditor({ calendars, court }) {
  const { t, i18n } = useTranslation('operator');
  const { formatDate } = useFormatters();
  const today = useToday();
  const [editedDate, setEditedDate] = useState(null);
  const [isEditingCutoff, setIsEditingCutoff] = useState(false);
  const calendar = calendars.find((candidate) => candidate.court === court);
  const exceptions = listExceptions(calendar, today);
  const { cutoffTime } = calendar;

  const monthCard = (
    <Card>
      <MonthCalendar
        initialDate={today}
        minDate={today}
        isDateMarked={(date) => isClosedDay(calendar, date)}
        markedLabel={t('calendar.closed')}
        onChange={setEditedDate}
      />
      <Text variant="caption" color="textSecondary">
        {t('calendar.hint')}
      </Text>
    </Card>
  );
  const settingsCards = (
    <>
      <Card>
        <InfoRow
          icon="time-outline"
          label={t('calendar.cutoff')}
          description={
            cutoffTime ? formatTimeOfDay(cutoffTime, i18n.language) : t('calendar.noCutoff')
          }
          onPress={() => setIsEditingCutoff(true)}
        />
      </Card>
      <Card title={t('calendar.exceptions')} role="group" aria-label={t('calendar.exceptions')}>
        {exceptions.length === 0 && <Text color="textSecondary">{t('calendar.noExceptions')}</Text>}
        {exceptions.map(({ date, note, isClosed }) => (
          <InfoRow
            key={date}
            icon={isClosed ? 'lock-closed-outline' : 'briefcase-outline'}
            tone={isClosed ? 'danger' : 'success'}
            label={formatDate(date)}
            description={note ?? t(isClosed ? 'calendar.closed' : 'calendar.workingDay')}
            onPress={() => setEditedDate(date)}
          />
        ))}
      </Card>
    </>
  );

  return (
    <>
      <Columns left={monthCard} right={settingsCards} />
      {editedDate && (
        <DaySheet
          calendar={calendar}
          allCalendars={calendars}
          date={editedDate}
          onClose={() => setEditedDate(null)}
        />
      )}
      {isEditingCutoff && (
        <CutoffSheet calendar={calendar} onClose={() => setIsEditingCutoff(false)} />
      )}
    </>
  );
}
