import { formatTimeOfDay } from '@dasti/domain/dateFormat';
import { makeOptional } from '@dasti/domain/fields/optional';
import { timeOfDay } from '@dasti/domain/fields/timeOfDay';
import { useTranslation } from 'react-i18next';
import * as z from 'zod/mini';

import { useCommandForm } from '../../../hooks/forms/useCommandForm';
import FormTextField from '../../ui/FormTextField';
import FormSheet from '../../ui/FormSheet';

const schema = z.object({ cutoffTime: makeOptional(timeOfDay) });

export default function CutoffSheet({ calendar, onClose }) {
  const { t } = useTranslation('operator');
  const form = useCommandForm({
    commandName: 'courts.saveCourtCalendar',
    schema,
    defaultValues: {
      cutoffTime: calendar.cutoffTime ? formatTimeOfDay(calendar.cutoffTime, 'en') : '',
    },
    input: calendar,
    onSuccess: onClose,
  });
  return (
    <FormSheet
      form={form}
      title={t('calendar.cutoff')}
      message={t('calendar.cutoffMessage', { court: t(`terms:court.${calendar.court}`) })}
      confirmTitle={t('save')}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="cutoffTime"
        preset="timeOfDay"
        label={t('calendar.cutoffTime')}
        hint={t('calendar.cutoffHint')}
        optional
      />
    </FormSheet>
  );
}
