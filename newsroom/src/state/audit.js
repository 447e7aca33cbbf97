import { useQuery } from '@tanstack/react-query';
import { fetchAuditEntries, fetchAuditFilterOptions } from '../services/api/audit.js';
import { usePagedList } from './deskQueries.js';

export const useAuditEntries = (filter) =>
  usePagedList(['audit', filter], (cursor) => fetchAuditEntries({ ...filter, cursor }));

export const useAuditFilterOptions = () =>
  useQuery({ queryKey: ['auditFilterOptions'], queryFn: fetchAuditFilterOptions });
