/** A label in any language that ends in a colon, as in "Mobile:" or "कोर्ट फीस :- ". */
const COLON_LABEL_PATTERN = /^[^\d@:]+:(?:- |-(?=\D))? ?/;

/** What follows the name in a label that has no colon, as in "CNR No. - ". */
const LABEL_SUFFIX_PATTERN = /^\.? ?(?:(?:number|no|id)(?![a-z])|नंबर|संख्या)?[ .#-]*/i;

/** Quotes, chat emphasis marks and sentence punctuation that are copied along with a value. */
const ENCLOSING_PATTERN = /^["'“‘*` ]+|["'”’*`.,;। ]+$/g;

/**
 * Removes the label and punctuation around a pasted value. `namePattern` matches the field's name
 * at the start of a label that has no colon.
 */
export function stripLabel(text, namePattern) {
  const value = text.replace(COLON_LABEL_PATTERN, '').replace(ENCLOSING_PATTERN, '');
  if (!namePattern.test(value)) return value;
  return value.replace(namePattern, '').replace(LABEL_SUFFIX_PATTERN, '');
}
