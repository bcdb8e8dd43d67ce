import { useTranslation } from 'react-i18next';

import SheetButton from '../ui/SheetButton';
import PostAgainSheet from './PostAgainSheet';

export default function PostAgainButton({ task, variant }) {
  const { t } = useTranslation('advocate');
  return (
    <SheetButton
      title={t('postAgain.title')}
      icon="repeat"
      variant={variant}
      renderSheet={(closeSheet) => <PostAgainSheet task={task} onClose={closeSheet} />}
    />
  );
}
