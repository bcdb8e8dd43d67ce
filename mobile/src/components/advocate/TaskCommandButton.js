import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useErrorText } from '../../hooks/text/useErrorText';
import { useFeeQuote } from '../../hooks/advocate/useFeeQuote';
import { useTaskActions } from '../../hooks/task/useTaskActions';
import { useTaskCommand } from '../../hooks/task/useTaskCommand';
import Button from '../ui/Button';
import ConfirmSheet from '../ui/ConfirmSheet';

const ACTIONS = {
  confirm: { commandName: 'tasks.confirmTask', buttonProps: { icon: 'checkmark-done' } },
  cancel: {
    commandName: 'tasks.cancelTask',
    buttonProps: { variant: 'dangerSoft', compact: true },
    isDestructive: true,
  },
};

/** Runs the advocate's `action` on `task`, after a sheet that names the amount paid. */
export default function TaskCommandButton({ task, action }) {
  const { t } = useTranslation('advocate');
  const getErrorText = useErrorText();
  const { commandName, buttonProps, isDestructive } = ACTIONS[action];
  const command = useTaskCommand(commandName, task);
  const { data: quote, status: quoteStatus, error: quoteError } = useFeeQuote(task.id);
  const refusalText = getErrorText(useTaskActions(task).getRefusal(action));
  const missingQuoteText = quote ? null : getErrorText(quoteError);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function closeSheet() {
    setIsSheetVisible(false);
    command.reset();
  }

  async function handleConfirm() {
    if (await command.run()) closeSheet();
  }

  return (
    <>
      <Button
        title={t(`command.${action}.button`)}
        loading={quoteStatus === 'loading'}
        disabledReason={command.disabledReason ?? refusalText ?? missingQuoteText}
        onPress={() => setIsSheetVisible(true)}
        {...buttonProps}
      />
      {quote && (
        <ConfirmSheet
          visible={isSheetVisible}
          title={t(`command.${action}.title`)}
          message={t(`command.${action}.message`, { totalPaise: quote.totalPaise })}
          confirmTitle={t(`command.${action}.confirm`, { totalPaise: quote.totalPaise })}
          cancelTitle={t(`command.${action}.dismiss`)}
          destructive={isDestructive}
          command={command}
          disabledReason={refusalText}
          onConfirm={handleConfirm}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
