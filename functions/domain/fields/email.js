import { convertParserToField } from './createField.js';
import { parseEmail } from './parseEmail.js';

export const email = convertParserToField(parseEmail);
