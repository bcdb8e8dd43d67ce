import { courtRoom as shortText } from '@dasti/domain/fields/freeText';
import { makeOptional } from '@dasti/domain/fields/optional';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';

import { useCommandForm } from '../../../hooks/operator/useCommandForm';
import { useFormatters } from '../../../hooks/useFormatters';
import FormTextField from '../../ui/FormTextField';
import FormSheet from '../FormSheet';
import { isClosedDay, setDayState } from './calendarEdits';

const noteSchema = z.object({ note: makeOptional(shortText) });

export default function DaySheet({ calendar, date, onClose }) {
  const { t } = useTranslation('operator');
  const { formatDate } = useFormatters();
  // Fixed when the sheet opens, so that a live update cannot reverse what the button does.
  const [isClosed] = useState(!isClosedDay(calendar, date));
  const form = useCommandForm({
    commandName: 'courts.saveCourtCalendar',
    schema: z.pipe(
      noteSchema,
      z.transform(({ note }) => setDayState(calendar, { date, isClosed, note })),
    ),
    defaultValues: { note: '' },
    onSuccess: onClose,
  });
  const court = t(`terms:court.${calendar.court}`);

  return (
    <FormSheet
      form={form}
      title={formatDate(date)}
      message={t(isClosed ? 'calendar.closeMessage' : 'calendar.openMessage', { court })}
      confirmTitle={t(isClosed ? 'calendar.markClosed' : 'calendar.markOpen')}
      destructive={isClosed}
      onClose={onClose}
    >
      {isClosed && !isClosedDay(null, date) && (
        <FormTextField
          control={form.control}
          name="note"
          label={t('calendar.note')}
          hint={t('calendar.noteHint')}
          optional
        />
      )}
    </FormSheet>
  );
}
