import { getUserPath } from '../../api/queries/paths';
import { useLiveDocument } from '../server/useLiveDocument';

export function usePerson(userId) {
  return useLiveDocument(userId ? getUserPath(userId) : null);
}
