import { useCommand } from '../useCommand';
import { useSchemaForm } from '../useSchemaForm';

/** A form whose parsed values, merged over `input`, are sent to the command `commandName`. */
export function useCommandForm({ commandName, schema, defaultValues, input, onSuccess }) {
  const { control, handleSubmit, formState } = useSchemaForm(schema, { defaultValues });
  const command = useCommand(commandName);

  const submit = handleSubmit(async (values) => {
    const result = await command.run({ ...input, ...values });
    if (result) onSuccess(result);
  });

  return { control, command, submit, isDirty: formState.isDirty };
}
