import { uploadFile } from '../httpClient.js';

export const uploadImport = (name, file, query) =>
  uploadFile(`/desk/imports/${name}`, file, { query });
