import { calendarDate } from '@dasti/domain/fields/calendarDate';
import { filingNumber } from '@dasti/domain/fields/freeText';
import { makeOptional } from '@dasti/domain/fields/optional';
import { useEffect } from 'react';
import * as z from 'zod/mini';

import { useFileForm } from '../forms/useFileForm';
import { getReceiptStorageKey } from './getReceiptStorageKey';

const receiptSchema = z.object({
  filingNumber: makeOptional(filingNumber),
  copyReadyDate: makeOptional(calendarDate),
});
const DEFAULT_VALUES = { filingNumber: '', copyReadyDate: null };

export function useReceiptForm(task) {
  const form = useFileForm(receiptSchema, {
    storageKey: getReceiptStorageKey(task.id),
    defaultValues: DEFAULT_VALUES,
    isFileRequired: true,
  });

  // Follows the task and not the command's reply, which can be lost.
  const { discardInput } = form;
  useEffect(() => {
    if (task.receiptId) discardInput();
  }, [task.receiptId, discardInput]);

  return form;
}
