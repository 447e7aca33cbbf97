import { existsSync } from 'node:fs';
import { rename, rm, writeFile } from 'node:fs/promises';
import { describe, it } from 'node:test';
import { parseMediaId } from '@sarsarti/rules/images.js';
import { insertPublishedPost, uploadImage } from '../support/posts.js';
import { createImage } from '../support/stories.js';
import { useCluster } from '../support/useCluster.js';
import { waitUntil } from '../support/waitUntil.js';

describe('an unwritable media directory', () => {
  const { server, cluster } = useCluster({ runsJobs: true });
  const createMember = async () => cluster.routeClient(await server.createUser(), 0);

  // Permission bits do not stop root, so a regular file takes the directory's path instead.
  async function runDuringOutage(operation) {
    const directory = server.environment.MEDIA_DIR;
    await rename(directory, `${directory}.offline`);
    await writeFile(directory, '');
    try {
      await operation();
    } finally {
      await rm(directory);
      await rename(`${directory}.offline`, directory);
    }
  }

  async function expectUploadRefusal(member) {
    await member.upload('/media', await createImage().jpeg().toBuffer()).expect(503, {
      error: { code: 'storage_unavailable', message: 'The image could not be stored. Try again.' },
    });
  }

  it('refuses an upload with a plain message, and accepts it afterwards', async () => {
    const member = await createMember();
    await runDuringOutage(() => expectUploadRefusal(member));

    const { pathname } = new URL(await uploadImage(member));
    await cluster.routeClient(member, 1).get(pathname).expect(200);
  });

  it('does not affect the feed', async () => {
    const member = await createMember();
    await runDuringOutage(() => member.get('/feed').expect(200));
  });

  it('deletes a post at once, and its image files afterwards', async () => {
    const author = await createMember();
    const post = await insertPublishedPost(server, author);

    await runDuringOutage(() => author.delete(`/posts/${post.id}`).expect(204));

    const imageDirectory = server.services.mediaStore.getDirectory(parseMediaId(post.imageUrl));
    await waitUntil(() => !existsSync(imageDirectory));
  });

  it('retries the erasure of an account that failed during the outage', async () => {
    const member = await createMember();
    const mediaId = parseMediaId(await uploadImage(member));
    const findFailedErasures = () => server.db.$queryRaw`
      SELECT id FROM graphile_worker.jobs
      WHERE task_identifier = 'eraseAccount' AND last_error IS NOT NULL`;

    await runDuringOutage(async () => {
      await member.delete('/account').expect(204);
      await waitUntil(async () => (await findFailedErasures()).length > 0);
    });

    await waitUntil(() => !existsSync(server.services.mediaStore.getDirectory(mediaId)));
  });
});
