import { useCommand } from '../server/useCommand';
import { useErrorText } from '../text/useErrorText';
import { useSchemaForm } from './useSchemaForm';

/** A form whose parsed values, merged over `input`, are sent to the command `commandName`. */
export function useCommandForm({ commandName, schema, defaultValues, input, onSuccess }) {
  const { control, handleSubmit, formState, setError } = useSchemaForm(schema, { defaultValues });
  const command = useCommand(commandName);
  const getErrorText = useErrorText();

  function moveErrorToField(error) {
    const field = error.details?.field;
    if (!(field in defaultValues)) return;
    setError(field, { type: 'server', message: getErrorText(error) }, { shouldFocus: true });
    command.reset();
  }

  const submitValues = handleSubmit(async (values) => {
    const result = await command.run({ ...input, ...values }, { onError: moveErrorToField });
    if (result) onSuccess(result);
  });

  return { control, command, submitValues, isDirty: formState.isDirty };
}
