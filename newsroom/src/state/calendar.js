import { useQuery } from '@tanstack/react-query';
import {
  deleteBsYear,
  deleteDayOffRule,
  deleteEvent,
  fetchCalendarIndex,
  fetchCalendarYear,
  putBsYear,
  putDayOffRule,
  putTithi,
  saveEvent,
} from '../services/api/calendar.js';
import { useDeskMutation } from './deskQueries.js';

export const useCalendarIndex = () =>
  useQuery({ queryKey: ['calendar', 'index'], queryFn: fetchCalendarIndex });
export const useCalendarYear = (year) =>
  useQuery({ queryKey: ['calendar', 'year', year], queryFn: () => fetchCalendarYear(year) });

/** Returns the `corrections` argument of rules/bikramSambat.js. */
export const useBsCorrections = () => useCalendarIndex().data?.corrections;

export const useSaveEvent = ({ onSaved }) =>
  useDeskMutation(saveEvent, { successMessage: 'Event saved', onSaved });
export const useDeleteEvent = () =>
  useDeskMutation(deleteEvent, { successMessage: 'Event deleted' });
export const useSaveTithi = () => useDeskMutation(putTithi, { successMessage: 'Tithi saved' });
export const useSaveDayOffRule = ({ onSaved }) =>
  useDeskMutation(putDayOffRule, { successMessage: 'Days off saved', onSaved });
export const useDeleteDayOffRule = () =>
  useDeskMutation(deleteDayOffRule, { successMessage: 'Change deleted' });
export const useConfirmBsYear = ({ onSaved }) =>
  useDeskMutation(putBsYear, { successMessage: 'Month lengths confirmed', onSaved });
export const useResetBsYear = ({ onSaved }) =>
  useDeskMutation(deleteBsYear, { successMessage: 'Default month lengths restored', onSaved });
