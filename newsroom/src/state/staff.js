import { useQuery } from '@tanstack/react-query';
import * as api from '../services/api/staff.js';
import { useDeskMutation } from './deskQueries.js';

export const useStaff = () => useQuery({ queryKey: ['staff'], queryFn: api.fetchStaff });

export const useAddStaffMember = () =>
  useDeskMutation(api.addStaffMember, { successMessage: 'Added to the staff' });
export const useChangeRole = () =>
  useDeskMutation(api.changeRole, { successMessage: 'Role changed' });
export const useRemoveStaffMember = () =>
  useDeskMutation(api.removeStaffMember, { successMessage: 'Removed from the staff' });
