// react-native-web compiles an inline style on every render and a StyleSheet style once, so the
// components that every row repeats look their props up here.
import { StyleSheet } from 'react-native';

import { colors, spacing } from '../../constants/theme';

function createTokenStyles(property, tokens) {
  const entries = Object.entries(tokens).map(([name, value]) => [name, { [property]: value }]);
  return StyleSheet.create(Object.fromEntries(entries));
}

function createKeywordStyles(property, keywords) {
  return createTokenStyles(property, Object.fromEntries(keywords.map((word) => [word, word])));
}

const POSITIONS = ['flex-start', 'center', 'flex-end'];

export const colorStyles = createTokenStyles('color', colors);
export const gapStyles = createTokenStyles('gap', spacing);
export const alignStyles = createKeywordStyles('alignItems', [...POSITIONS, 'stretch', 'baseline']);
export const justifyStyles = createKeywordStyles('justifyContent', [...POSITIONS, 'space-between']);
