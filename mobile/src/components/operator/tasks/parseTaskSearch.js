import { parseReference } from '@dasti/domain/reference';
import { matchesSearch, parseSearchQuery } from '@dasti/domain/search';

import { buildTaskByIdQuery, buildTasksByTokensQuery } from '../../../api/queries/operator';

const UUID_PATTERN = /^([\da-f]{8})([\da-f]{4})([\da-f]{4})([\da-f]{4})([\da-f]{12})$/;

function parseTaskId(text) {
  const match = UUID_PATTERN.exec(text.toLowerCase().replace(/[^\p{L}\p{N}]/gu, ''));
  return match && match.slice(1).join('-');
}

/** Returns the query for `text` and the predicate that narrows its rows, or null for blank text. */
export function parseTaskSearch(text) {
  const taskId = parseTaskId(text);
  if (taskId) return { query: buildTaskByIdQuery(taskId), isMatch: () => true };

  const search = parseSearchQuery(text);
  if (!search) return null;

  // A six-letter name such as "Sharma" is also a well-formed reference, so both are searched.
  const reference = parseReference(text);
  const tokens = reference
    ? [search.token, reference.replace('-', '').toLowerCase()]
    : [search.token];
  return {
    query: buildTasksByTokensQuery(tokens),
    isMatch: (task) =>
      task.reference === reference || (task.status !== 'draft' && matchesSearch(task, search)),
  };
}
