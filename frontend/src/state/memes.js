import { fetchMemes } from '../services/api/memes.js';
import { usePagedQuery } from './pagedQuery.js';

export function useMemes() {
  return usePagedQuery({ queryKey: ['memes'], fetchPage: fetchMemes });
}
