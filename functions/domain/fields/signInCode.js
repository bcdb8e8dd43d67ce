import { convertParserToField } from './createField.js';
import { parseSignInCode } from './parseSignInCode.js';

export const signInCode = convertParserToField(parseSignInCode);
