import { useQuery } from '@tanstack/react-query';
import { MINUTE_MS } from '@sarsarti/rules/nepalTime.js';
import {
  confirmRates,
  decideHeldReading,
  fetchRateDesk,
  publishRates,
} from '../services/api/rates.js';
import { useDeskMutation } from './deskQueries.js';

export function useRateDesk(kind, date) {
  return useQuery({
    queryKey: ['rates', kind, date],
    queryFn: () => fetchRateDesk({ kind, date }),
    // A source may publish while the desk is open.
    refetchInterval: MINUTE_MS,
  });
}

export const usePublishRates = ({ onSaved }) =>
  useDeskMutation(publishRates, { successMessage: 'Rates published', onSaved });
export const useConfirmRates = () =>
  useDeskMutation(confirmRates, { successMessage: 'Rates confirmed' });
export const useDecideHeldReading = () => useDeskMutation(decideHeldReading);
