import { useTranslation } from 'react-i18next';
import { useCommand } from '../../hooks/useCommand';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import ConfirmSheet from '../ui/ConfirmSheet';

/** A sheet whose form is saved by one command. `children(control)` renders the fields. */
export default function CommandFormSheet({
  title,
  message,
  commandName,
  schema,
  defaultValues,
  onClose,
  children,
}) {
  const { t } = useTranslation('account');
  const { control, formState, handleSubmit } = useSchemaForm(schema, { defaultValues });
  const command = useCommand(commandName);

  async function saveValues(values) {
    if (await command.run(values)) onClose();
  }

  return (
    <ConfirmSheet
      visible
      title={title}
      message={message}
      confirmTitle={t('save')}
      command={command}
      hasUnsavedInput={formState.isDirty}
      onConfirm={handleSubmit(saveValues)}
      onClose={onClose}
    >
      {children(control)}
    </ConfirmSheet>
  );
}
