import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { sizes } from '../../constants/theme';
import { useMessageDraft } from '../../hooks/task/useMessageDraft';
import Button from '../ui/Button';
import ErrorBanner from '../ui/ErrorBanner';
import Row from '../ui/Row';
import Text from '../ui/Text';
import TextField from '../ui/TextField';
import { useFieldErrorText } from '../../hooks/text/useFieldErrorText';

export default function MessageComposer({ taskId }) {
  const { t } = useTranslation('task');
  const getFieldErrorText = useFieldErrorText();
  const { text, setText, issue, sendMessage, command } = useMessageDraft(taskId);
  const isEmpty = issue?.message === 'required';

  return (
    <>
      <ErrorBanner message={issue && !isEmpty ? getFieldErrorText(issue) : command.errorText} />
      <Row gap="sm">
        <TextField
          label={t('messages.inputLabel')}
          placeholder={t('messages.inputLabel')}
          isLabelHidden
          multiline
          value={text}
          onChangeText={setText}
          style={styles.field}
          inputStyle={styles.input}
        />
        <Button
          title={t('messages.send')}
          loading={command.isPending}
          disabled={Boolean(issue || command.disabledReason)}
          onPress={sendMessage}
        />
      </Row>
      {Boolean(command.disabledReason) && (
        <Text variant="caption" color="textSecondary" align="center">
          {t('messages.offline')}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1 },
  input: { minHeight: sizes.control - 2, maxHeight: 120 },
});
