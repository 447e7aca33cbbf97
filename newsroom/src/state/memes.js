import {
  createMeme,
  deleteMeme,
  fetchMemes,
  updateMeme,
  uploadMemeImage,
} from '../services/api/memes.js';
import { useDeskMutation, usePagedList } from './deskQueries.js';

export const useMemes = () => usePagedList(['memes'], fetchMemes);

export const useUploadMemeImage = () => useDeskMutation(uploadMemeImage);

export const useCreateMeme = () =>
  useDeskMutation(createMeme, { successMessage: 'Meme published' });

export const useUpdateMeme = (id) =>
  useDeskMutation((body) => updateMeme(id, body), { successMessage: 'Description saved' });

export const useDeleteMeme = () => useDeskMutation(deleteMeme, { successMessage: 'Meme deleted' });
