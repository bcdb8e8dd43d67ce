import { isDeepStrictEqual } from 'node:util';
import { draftContentShape, pickDraftContent } from '@dasti/domain/draftContent';
import { buildTaskSearchTokens } from '@dasti/domain/search';
import * as z from 'zod/mini';
import { idSchema } from '../core/schemas.js';
import { commitCommand } from '../core/unitOfWork.js';
import { changeTask } from '../tasks/changeTask.js';
import { ensureDraft, toDraftResult } from './ensureDraft.js';

async function applyContent(unit, task, content) {
  if (isDeepStrictEqual(pickDraftContent(task), content)) return task;
  const searchTokens = buildTaskSearchTokens({ ...task, ...content });
  return changeTask(unit, task, { action: 'editDraft', changes: { ...content, searchTokens } });
}

/** Creates or replaces the content of the draft whose id the app generated. */
export const saveDraft = {
  roles: ['advocate'],
  input: z.object({ taskId: idSchema, ...draftContentShape }),
  run: (context, input) =>
    commitCommand(context, async (unit) => {
      const { taskId } = input;
      const content = pickDraftContent(input);
      const draft = await ensureDraft(unit, { taskId, user: context.user, content });
      return toDraftResult(await applyContent(unit, draft, content));
    }),
};
