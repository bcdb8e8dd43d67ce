import { toNestErrors } from '@hookform/resolvers';
import { useForm } from 'react-hook-form';

/** `zodResolver` drops an issue's `params`, which the translated causes need. */
function createResolver(schema) {
  return (values, context, options) => {
    const { success, data, error } = schema.safeParse(values);
    if (success) return { values: data, errors: {} };

    const errorsByPath = {};
    for (const { path, code, message, params } of error.issues) {
      errorsByPath[path.join('.')] ??= { type: code, message, params };
    }
    return { values: {}, errors: toNestErrors(errorsByPath, options) };
  };
}

/** `useForm`, validated by one of the domain's zod schemas. */
export function useSchemaForm(schema, options) {
  return useForm({ resolver: createResolver(schema), ...options });
}
