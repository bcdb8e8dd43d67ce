import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import IconButton from './IconButton';
import TextField from './TextField';

export default function SearchField({ label, placeholder = label, value, onChangeText, ...props }) {
  const { t } = useTranslation('ui');
  const clearButton = (
    <IconButton
      icon="close-circle"
      tone="neutral"
      label={t('clear')}
      onPress={() => onChangeText('')}
      style={styles.clearButton}
    />
  );
  return (
    <TextField
      label={label}
      isLabelHidden
      placeholder={placeholder}
      preset="search"
      icon="search-outline"
      value={value}
      onChangeText={onChangeText}
      trailing={value !== '' && clearButton}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  clearButton: { backgroundColor: 'transparent' },
});
