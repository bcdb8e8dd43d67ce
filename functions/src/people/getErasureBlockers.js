import * as z from 'zod/mini';
import { loadUser } from '../account/userStore.js';
import { idSchema } from '../core/schemas.js';
import { runTransaction } from '../core/unitOfWork.js';
import { findErasureBlockers } from './erasure/erasureBlockers.js';

export const getErasureBlockers = {
  roles: ['operator'],
  input: z.object({ userId: idSchema }),
  run: (context, { userId }) =>
    runTransaction(context, async (unit) => ({
      blockers: await findErasureBlockers(unit, await loadUser(unit, userId)),
    })),
};
