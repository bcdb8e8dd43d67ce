import { createIdentifierParser } from './createParser.js';
import { stripLabel } from './stripLabel.js';

const MAX_ADDRESS_LENGTH = 254;
const LABEL_PATTERN = /^e-?mail(?: address)?(?= [^@])/;
const ADDRESS_TOKEN_PATTERN = /[^\s<>()[\],;:"/@]+@[^\s<>()[\],;:"'/@]+/g;
const BRACKETED_ADDRESS_PATTERN = /[<([]([^<>()[\]]*@[^<>()[\]]*)[>)\]]/;
const ADDRESS_PATTERN =
  /^[\w'+%&=-]+(?:\.[\w'+%&=-]+)*@(?:[a-z\d](?:[a-z\d-]*[a-z\d])?\.)+(?:[a-z]{2,}|xn--[a-z\d]+)$/;

function stripMailtoSyntax(text) {
  return text.replace(/mailto:([^?\s>]*)(?:\?[^\s>]*)?/g, '$1');
}

export const parseEmail = createIdentifierParser((typedText, reject) => {
  const text = stripLabel(stripMailtoSyntax(typedText.toLowerCase()), LABEL_PATTERN);
  if (new Set(text.match(ADDRESS_TOKEN_PATTERN)).size > 1) return reject('email_multiple');

  const address = (text.match(BRACKETED_ADDRESS_PATTERN)?.[1] ?? text).trim().replace(/ ?@ ?/, '@');
  if (!address.includes('@')) return reject('email_no_at_sign');
  if (address.includes(' ')) return reject('email_has_space');
  if (address.includes(',')) return reject('email_has_comma');
  if (!/@.*\../.test(address)) return reject('email_no_domain_ending');
  if (address.length > MAX_ADDRESS_LENGTH) {
    return reject('too_long', { maxLength: MAX_ADDRESS_LENGTH });
  }
  return ADDRESS_PATTERN.test(address) ? address : reject('email_format');
});
