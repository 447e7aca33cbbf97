import { useMutation } from '@tanstack/react-query';
import { uploadImport } from '../services/api/imports.js';
import { useDeskMutation } from './deskQueries.js';

export function useImportPreview(name, query) {
  return useMutation({
    mutationFn: (file) => uploadImport(name, file, { ...query, preview: true }),
  });
}

export function useImport(name, query) {
  return useDeskMutation((file) => uploadImport(name, file, query), { successMessage: 'Imported' });
}
