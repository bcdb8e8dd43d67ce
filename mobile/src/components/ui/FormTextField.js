import { useController } from 'react-hook-form';

import TextField from './TextField';
import { useFieldErrorText } from '../../hooks/text/useFieldErrorText';

export default function FormTextField({ control, name, preset = name, ...props }) {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  const getFieldErrorText = useFieldErrorText();
  return (
    <TextField
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={getFieldErrorText(fieldState.error)}
      preset={preset}
      {...props}
    />
  );
}
