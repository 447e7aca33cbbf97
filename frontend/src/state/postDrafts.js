// The member's unpublished posts. A draft's key is its post type, or the id of the post it edits.
import { z } from 'zod';
import { POST_TYPES } from '@sarsarti/rules/schemas/story.js';
import { platform } from '../services/platform.js';
import { createMemberStash } from './memberStash.js';
import { createPersistedStore } from './persistedStore.js';
import { pickPhoto } from './photos.js';

const draftSchema = z.object({
  type: z.enum(POST_TYPES),
  postId: z.string().nullable(),
  idempotencyKey: z.string(),
  fields: z.record(z.string(), z.string()),
  category: z.string().nullish(),
  // The photo's local URI while it has a `photoFileName`, or else the edited post's imageUrl.
  imageUrl: z.string(),
  photoFileName: z.string().nullable(),
});

export const useDraftStore = createPersistedStore(
  'postDrafts',
  z.object({ drafts: z.record(z.string(), draftSchema).catch({}) }),
);
export const draftStash = createMemberStash('draftStash', z.record(z.string(), draftSchema));

const generateKey = () => `${Date.now().toString(36)}-${Math.random().toString(36).slice(2)}`;

export const getDrafts = () => useDraftStore.getState().drafts;
export const useDraft = (key) => useDraftStore((store) => store.drafts[key]);

export function hasContent(draft) {
  return Boolean(draft) && [draft.imageUrl, ...Object.values(draft.fields)].some(Boolean);
}

export const hasAnyDraftContent = () => Object.values(getDrafts()).some(hasContent);

function setDraft(key, draft) {
  useDraftStore.setState({ drafts: { ...getDrafts(), [key]: draft } });
}

/** Does nothing if the draft was discarded. */
export function updateDraft(key, changes) {
  if (getDrafts()[key]) setDraft(key, { ...getDrafts()[key], ...changes });
}

function toFormFields(fields) {
  return Object.fromEntries(
    Object.entries(fields).map(([name, value]) => [name, `${value ?? ''}`]),
  );
}

/** Returns the key of the draft for `{ type }` or for an existing Post, creating it if needed. */
export function openDraft({ id = null, type, fields = {}, category, imageUrl = '' }) {
  const key = id ?? type;
  const draft = getDrafts()[key] ?? {
    type,
    category,
    postId: id,
    idempotencyKey: generateKey(),
    fields: toFormFields(fields),
    photoFileName: null,
  };
  // A post's signed imageUrl expires, so the latest one replaces the stored one.
  setDraft(key, draft.photoFileName ? draft : { ...draft, imageUrl });
  return key;
}

function removePhotoFile(draft) {
  if (draft?.photoFileName) platform.photos.remove(draft.photoFileName).catch(console.warn);
}

export function discardDraft(key) {
  const { [key]: draft, ...drafts } = getDrafts();
  useDraftStore.setState({ drafts });
  removePhotoFile(draft);
}

async function attachPhoto(key, photoFileName) {
  const uri = await platform.photos.findUri(photoFileName);
  updateDraft(key, { photoFileName: uri && photoFileName, imageUrl: uri ?? '' });
  return uri;
}

/** Returns the URI of the draft's new photo, or null if the picker was dismissed. */
export async function pickDraftPhoto(key) {
  const photo = await pickPhoto();
  if (!photo) return null;
  const photoFileName = `${generateKey()}.jpg`;
  await platform.photos.save(photo, photoFileName);
  removePhotoFile(getDrafts()[key]);
  return attachPhoto(key, photoFileName);
}

/** Runs at launch, because the URI of a saved file can change between launches. */
export async function resolveDraftPhotos() {
  for (const [key, { photoFileName }] of Object.entries(getDrafts())) {
    if (photoFileName) await attachPhoto(key, photoFileName);
  }
}

/** The drafts' photo files stay on the device. */
export function stashDrafts(userId) {
  if (!hasAnyDraftContent()) return;
  draftStash.putValue(userId, getDrafts());
  useDraftStore.setState({ drafts: {} });
}

export async function restoreDrafts(userId) {
  const drafts = draftStash.takeValue(userId);
  if (!drafts) return;
  useDraftStore.setState({ drafts });
  await resolveDraftPhotos();
}
