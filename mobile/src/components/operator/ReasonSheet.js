import { reason } from '@dasti/domain/fields/freeText';
import * as z from 'zod/mini';

import { useCommandForm } from '../../hooks/forms/useCommandForm';
import FormSheet from '../ui/FormSheet';
import ReasonField from './ReasonField';

const schema = z.object({ reason });

/** Confirms a command that takes a typed `reason` beside `input`. Mount it to open it. */
export default function ReasonSheet({
  commandName,
  input,
  hint,
  onClose,
  onSuccess = onClose,
  children,
  ...sheetProps
}) {
  const form = useCommandForm({
    commandName,
    schema,
    defaultValues: { reason: '' },
    input,
    onSuccess,
  });
  return (
    <FormSheet form={form} onClose={onClose} {...sheetProps}>
      {children}
      <ReasonField control={form.control} hint={hint} />
    </FormSheet>
  );
}
