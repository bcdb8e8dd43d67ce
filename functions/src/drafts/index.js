import { copyTask } from './copyTask.js';
import { deleteAbandonedDrafts } from './deleteAbandonedDrafts.js';
import { discardDraft } from './discardDraft.js';
import { saveDraft } from './saveDraft.js';

export const commands = { saveDraft, discardDraft, copyTask };

export const sweepSteps = { deleteAbandonedDrafts };
