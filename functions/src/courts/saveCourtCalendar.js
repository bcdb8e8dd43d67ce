import { COURT_CODES } from '@dasti/domain/courts';
import { calendarDate as calendarDateField } from '@dasti/domain/fields/calendarDate';
import { timeOfDay as timeOfDayField } from '@dasti/domain/fields/timeOfDay';
import * as textFields from '@dasti/domain/fields/freeText';
import { makeOptional } from '@dasti/domain/fields/optional';
import { toIstDate } from '@dasti/domain/istDates';
import * as z from 'zod/mini';
import { recordAuditEntry } from '../core/auditLog.js';
import { replaceVersionedRecord } from '../core/replaceVersionedRecord.js';
import { nonNegativeIntSchema } from '../core/schemas.js';
import { commitCommand } from '../core/unitOfWork.js';

const MAX_DATE_COUNT = 400;

function createDateListSchema(itemSchema) {
  return z.array(itemSchema, 'required').check(z.maxLength(MAX_DATE_COUNT, 'invalid'));
}

export const saveCourtCalendar = {
  roles: ['operator'],
  input: z.object({
    court: z.enum(COURT_CODES, 'required'),
    version: z.optional(nonNegativeIntSchema),
    closures: createDateListSchema(
      z.object({ date: calendarDateField, note: makeOptional(textFields.courtRoom) }, 'invalid'),
    ),
    workingDays: createDateListSchema(calendarDateField),
    cutoffTime: makeOptional(timeOfDayField),
  }),
  run: (context, { court, version, closures, workingDays, cutoffTime }) =>
    commitCommand(context, async (unit) => {
      // Past dates are dropped, so the document does not grow with history.
      const isUpcoming = (date) => date >= toIstDate(unit.now);
      const noteByDate = new Map(closures.map(({ date, note }) => [date, note]));
      const closureDates = [...noteByDate.keys()].filter(isUpcoming).sort();
      const calendar = {
        closures: closureDates.map((date) => ({ date, note: noteByDate.get(date) })),
        workingDays: [...new Set(workingDays)].filter(isUpcoming).sort(),
        cutoffTime,
      };
      await replaceVersionedRecord(unit, `courtCalendars/${court}`, { fields: calendar, version });
      unit.enqueueJob('courts.applyCalendarToTasks', { court });
      recordAuditEntry(unit, {
        action: 'saveCourtCalendar',
        details: { court, closureDates, workingDays: calendar.workingDays, cutoffTime },
      });
      return { court };
    }),
};
