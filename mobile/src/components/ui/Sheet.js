import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import AppModal from './AppModal';
import Banner from './Banner';
import Button from './Button';
import ButtonRow from './ButtonRow';
import SheetPanel from './SheetPanel';

/**
 * A bottom sheet on a phone and a centred dialog on a wider screen. With `hasUnsavedInput`,
 * dismissing it asks first.
 */
export default function Sheet({ visible = true, ...props }) {
  return visible ? <OpenSheet {...props} /> : null;
}

function OpenSheet({ title, onClose, footer, hasUnsavedInput = false, children }) {
  const { t } = useTranslation('ui');
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const requestClose = hasUnsavedInput ? () => setIsConfirmingDiscard(true) : onClose;

  const discardPrompt = (
    <Banner tone="warning" title={t('discard.question')}>
      <ButtonRow>
        <Button title={t('discard.confirm')} variant="dangerSoft" compact onPress={onClose} />
        <Button title={t('discard.cancel')} compact onPress={() => setIsConfirmingDiscard(false)} />
      </ButtonRow>
    </Banner>
  );

  return (
    <AppModal onClose={requestClose} label={title}>
      <SheetPanel
        title={title}
        onClose={requestClose}
        footer={isConfirmingDiscard ? discardPrompt : footer}
      >
        {children}
      </SheetPanel>
    </AppModal>
  );
}
