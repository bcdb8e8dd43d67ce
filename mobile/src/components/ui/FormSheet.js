import ConfirmSheet from './ConfirmSheet';

/** A ConfirmSheet around a useCommandForm result. Mount it to open it, so that it starts empty. */
export default function FormSheet({ form, ...sheetProps }) {
  return (
    <ConfirmSheet
      visible
      command={form.command}
      hasUnsavedInput={form.isDirty}
      onConfirm={form.submitValues}
      {...sheetProps}
    />
  );
}
