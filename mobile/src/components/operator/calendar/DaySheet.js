import { courtRoom as shortText } from '@dasti/domain/fields/freeText';
import { makeOptional } from '@dasti/domain/fields/optional';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';

import { useCommand } from '../../../hooks/server/useCommand';
import { useFormatters } from '../../../hooks/text/useFormatters';
import { useSchemaForm } from '../../../hooks/forms/useSchemaForm';
import CheckboxRow from '../../ui/CheckboxRow';
import ConfirmSheet from '../../ui/ConfirmSheet';
import FormTextField from '../../ui/FormTextField';
import { isClosedDay, setDayState } from './calendarEdits';

const noteSchema = z.object({ note: makeOptional(shortText) });

export default function DaySheet({ calendar, allCalendars, date, onClose }) {
  const { t } = useTranslation('operator');
  const { formatDate } = useFormatters();
  // Fixed when the sheet opens, so that a live update cannot reverse what the button does.
  const [isClosed] = useState(!isClosedDay(calendar, date));
  const [appliesToAllCourts, setAppliesToAllCourts] = useState(false);
  const saveCalendar = useCommand('courts.saveCourtCalendar');
  const { control, handleSubmit, formState } = useSchemaForm(noteSchema, {
    defaultValues: { note: '' },
  });
  const court = appliesToAllCourts ? t('calendar.everyCourt') : t(`terms:court.${calendar.court}`);

  // Setting a day's state twice changes nothing, so a retry after a partial failure is safe.
  async function saveDay({ note }) {
    for (const courtCalendar of appliesToAllCourts ? allCalendars : [calendar]) {
      const result = await saveCalendar.run(setDayState(courtCalendar, { date, isClosed, note }));
      if (!result) return;
    }
    onClose();
  }

  return (
    <ConfirmSheet
      title={formatDate(date)}
      message={t(isClosed ? 'calendar.closeMessage' : 'calendar.openMessage', { court })}
      confirmTitle={t(isClosed ? 'calendar.markClosed' : 'calendar.markOpen')}
      destructive={isClosed}
      command={saveCalendar}
      hasUnsavedInput={formState.isDirty}
      onConfirm={handleSubmit(saveDay)}
      onClose={onClose}
    >
      {isClosed && !isClosedDay(null, date) && (
        <FormTextField
          control={control}
          name="note"
          label={t('calendar.note')}
          hint={t('calendar.noteHint')}
          optional
        />
      )}
      <CheckboxRow
        label={t('calendar.allCourts')}
        value={appliesToAllCourts}
        onChange={setAppliesToAllCourts}
      />
    </ConfirmSheet>
  );
}
