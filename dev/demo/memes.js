import { fromNepalTime, HOUR_MS, toNepalDate } from '@sarsarti/rules/nepalTime.js';
import { storeImage } from '../../backend/src/lib/media/uploads.js';
import { publishMeme } from '../../backend/src/lib/memes.js';
import { renderMeme } from './illustrations/meme.js';

const PUBLISH_INTERVAL_MS = 2 * HOUR_MS;

const DEMO_MEMES = [
  {
    illustration: 'himalaya',
    scene: 'Snowy peaks in the distance.',
    setup: 'Guide: “Just ten more minutes. It is all flat from here.”',
    punchline: 'The flat part.',
  },
  {
    illustration: 'electricBus',
    scene: 'सहरको सडकमा गुडिरहेको बस।',
    setup: 'खलासी दाइ: “भित्र सिट खाली छ, आउनुस्!”',
    punchline: 'सिट चाहिँ भोलिको बसमा रहेछ।',
  },
  {
    illustration: 'rhino',
    scene: 'A large rhino standing in tall grass.',
    setup: 'Me after a third helping of dal bhat.',
    punchline: 'Aama: “You have become so thin.”',
  },
  {
    illustration: 'cricket',
    scene: 'मैदानमा चलिरहेको क्रिकेट खेल।',
    setup: '“एक ओभर मात्र हेरेर पढ्न बस्छु।”',
    punchline: 'अहिले पुरस्कार वितरण हेर्दै छु।',
  },
  {
    illustration: 'rocket',
    scene: 'A rocket lifting off.',
    setup: 'Someone in the kitchen, very quietly: “The momos are ready.”',
    punchline: 'Me, from three floors down.',
  },
  {
    illustration: 'market',
    scene: 'तरकारी बजार।',
    setup: 'आधा घण्टा मोलमोलाइ गरेर दस रुपैयाँ बचाएँ।',
    punchline: 'अनि ट्याक्सी चढेर घर फर्किएँ।',
  },
];

const buildAltText = ({ scene, setup, punchline }) => `${scene} ${setup} ${punchline}`;

async function insertDemoMeme(services, meme) {
  const { imageUrl } = await storeImage(services, {
    buffer: await renderMeme(meme),
    uploaderId: null,
  });
  await publishMeme(services, { actor: null, imageUrl, altText: buildAltText(meme) });
}

/** Fills an empty feed. On a later day without a new meme, re-dates the unedited demo memes. */
export async function seedMemes(services) {
  const { db } = services;
  const now = services.clock.now();
  const newestMeme = await db.meme.findFirst({ orderBy: { publishedAt: 'desc' } });
  if (newestMeme?.publishedAt >= fromNepalTime(toNepalDate(now))) return;

  for (const [index, meme] of DEMO_MEMES.entries()) {
    if (!newestMeme) await insertDemoMeme(services, meme);
    await db.meme.updateMany({
      where: { altText: buildAltText(meme) },
      data: { publishedAt: new Date(now - index * PUBLISH_INTERVAL_MS) },
    });
  }
}
