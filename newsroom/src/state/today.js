import { useQuery } from '@tanstack/react-query';
import { fetchOverview } from '../services/api/today.js';

const REFETCH_INTERVAL_MS = 20_000;

export const useOverview = () =>
  useQuery({ queryKey: ['today'], queryFn: fetchOverview, refetchInterval: REFETCH_INTERVAL_MS });
