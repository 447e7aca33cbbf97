import { create } from 'zustand';
import { translateError } from '../i18n/errors.js';

export const useToasts = create(() => ({ toast: null }));

/** `tone` is "success" or "error". `action` is an optional `{ label, onPress }`. */
export function showToast(message, { tone = 'success', action } = {}) {
  useToasts.setState({ toast: { message, tone, action } });
}

export const showErrorToast = (error) => showToast(translateError(error), { tone: 'error' });
export const dismissToast = () => useToasts.setState({ toast: null });
