import { useTranslation } from 'react-i18next';
import { useErrorText } from '../../hooks/text/useErrorText';
import Countdown from '../task/Countdown';
import Text from '../ui/Text';

/** Says why the documents of `task` cannot be opened. `refusalCode` is from `checkFileAccess`. */
export default function DocumentLockText({ task, refusalCode }) {
  const { t } = useTranslation('files');
  const getErrorText = useErrorText();

  if (refusalCode !== 'documents_locked') {
    return (
      <Text variant="caption" color="textSecondary">
        {getErrorText(refusalCode)}
      </Text>
    );
  }
  return (
    <Text variant="strong" color="warning">
      {t('documents.opensIn')} <Countdown endsAt={task.windowEndsAt} />
    </Text>
  );
}
