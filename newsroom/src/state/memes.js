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

export const useCreateMeme = ({ onSaved }) =>
  useDeskMutation(createMeme, { successMessage: 'Meme published', onSaved });

export const useUpdateMeme = (id, { onSaved }) =>
  useDeskMutation((body) => updateMeme(id, body), { successMessage: 'Description saved', onSaved });

export const useDeleteMeme = () => useDeskMutation(deleteMeme, { successMessage: 'Meme deleted' });
