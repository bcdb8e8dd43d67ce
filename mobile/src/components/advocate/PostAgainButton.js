import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../ui/Button';
import PostAgainSheet from './PostAgainSheet';

export default function PostAgainButton({ task, variant }) {
  const { t } = useTranslation('advocate');
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <Button
        title={t('postAgain.title')}
        icon="repeat"
        variant={variant}
        onPress={() => setIsSheetVisible(true)}
      />
      {isSheetVisible && <PostAgainSheet task={task} onClose={() => setIsSheetVisible(false)} />}
    </>
  );
}
