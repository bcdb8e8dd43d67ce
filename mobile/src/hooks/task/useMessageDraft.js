import { message as messageField } from '@dasti/domain/fields/freeText';
import uuid from 'react-native-uuid';

import { useAccountStorage } from '../account/useAccountStorage';
import { useCommand } from '../server/useCommand';

/** `requestId` is stored with the text, so a resend after a restart cannot post it twice. */
function createDraft(text) {
  return text === '' ? null : { text, requestId: uuid.v4() };
}

/** Keeps whatever was typed while `sentText` was in flight. */
function removeSentText(draft, sentText) {
  if (!draft?.text.startsWith(sentText)) return draft;
  return createDraft(draft.text.slice(sentText.length).trimStart());
}

/** The unsent message of a thread. It stays on the device until the server confirms it. */
export function useMessageDraft(taskId) {
  const { value: draft, setValue: setDraft } = useAccountStorage(`messageDraft/${taskId}`);
  const command = useCommand('tasks.sendMessage');
  const text = draft?.text ?? '';

  async function sendMessage() {
    const result = await command.run({ taskId, ...draft });
    if (result) setDraft((currentDraft) => removeSentText(currentDraft, text));
  }

  return {
    text,
    setText: (nextText) => setDraft(createDraft(nextText)),
    issue: messageField.safeParse(text).error?.issues[0] ?? null,
    sendMessage,
    command,
  };
}
