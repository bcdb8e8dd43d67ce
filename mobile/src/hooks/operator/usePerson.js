import { useLiveDocument } from '../useLiveDocument';

export function usePerson(userId) {
  return useLiveDocument(userId ? `users/${userId}` : null);
}
