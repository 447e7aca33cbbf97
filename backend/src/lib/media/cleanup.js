// Deletes images that nothing refers to.
import { DAY_MS } from '@sarsarti/rules/nepalTime.js';
import { enqueueJob, LOW_PRIORITY } from '../jobQueue.js';
import { runInTransaction } from '../transaction.js';

const MEMBER_RETENTION_DAYS = 1;
// An editor's unsaved draft may refer to an upload for days.
const DEFAULT_RETENTION_DAYS = 14;

const UNUSED_IMAGE_FILTER = {
  isEditorial: false,
  avatarOwner: null,
  posts: { none: {} },
  storyImages: { none: {} },
  memes: { none: {} },
  wireItems: { none: {} },
};

export const deleteImageFiles = ({ mediaStore }, { id }) => mediaStore.remove(id);

/** A job deletes the files after the commit, and retries while MEDIA_DIR is unwritable. */
export function deleteImageIfUnused(services, id) {
  return runInTransaction(services, async (transaction) => {
    const { count } = await transaction.db.media.deleteMany({
      where: { id, ...UNUSED_IMAGE_FILTER },
    });
    if (count === 0) return;
    await enqueueJob(transaction, 'deleteImageFiles', { id }, { priority: LOW_PRIORITY });
  });
}

export async function deleteUnusedImages(services) {
  const buildAgeFilter = (days) => ({ lt: new Date(services.clock.now() - days * DAY_MS) });
  const images = await services.db.media.findMany({
    where: {
      ...UNUSED_IMAGE_FILTER,
      createdAt: buildAgeFilter(MEMBER_RETENTION_DAYS),
      OR: [{ uploader: { role: 'member' } }, { createdAt: buildAgeFilter(DEFAULT_RETENTION_DAYS) }],
    },
    select: { id: true },
  });
  for (const { id } of images) await deleteImageIfUnused(services, id);
}
