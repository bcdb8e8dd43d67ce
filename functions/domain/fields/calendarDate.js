import * as z from 'zod/mini';
import { createIdentifierField } from './createField.js';

const isoDateSchema = z.iso.date();

export const calendarDate = createIdentifierField((text, reject) =>
  isoDateSchema.safeParse(text).success && text.startsWith('2') ? text : reject('date_invalid'),
);
