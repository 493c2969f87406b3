import { join } from 'node:path';
import { storeVideo } from '../../src/modules/media/storeVideo.ts';
import { createReel } from '../../src/modules/reels/editReels.ts';
import type { DevContext } from '../devContext.ts';
import { backdateContext } from './backdateContext.ts';
import { ARTWORK_DIRECTORY, type DemoCatalogue } from './seedCatalogue.ts';
import { signInDemoStaff } from './demoUsers.ts';

// Newest first, one day apart.
const DEMO_REELS = [
  {
    artwork: 'gurez-habba-khatoon',
    title: 'Morning in Gurez',
    caption: 'First light on Habba Khatoon, above the Kishanganga.',
    packageTitle: 'Gurez, the Hidden Valley',
  },
  {
    artwork: 'dal-lake-sunrise',
    title: 'Sunrise on Dal Lake',
    caption: 'A shikara through the lotuses, before the city wakes.',
    packageTitle: 'Dal Lake Romance',
  },
  {
    artwork: 'gulmarg-gondola',
    title: 'Up to Apharwat',
    caption: 'Over the pines and fresh snow on the Gulmarg gondola.',
    packageTitle: 'Gulmarg Snow Escape',
  },
  {
    artwork: 'night-camp',
    title: 'Under the Milky Way',
    caption: 'A campfire, hot kahwa and more stars than you can count.',
    packageTitle: 'Doodhpathri Star Camp',
  },
];

export async function seedReels(
  context: DevContext,
  catalogue: DemoCatalogue,
): Promise<void> {
  const staff = await signInDemoStaff(context);
  for (const [
    daysAgo,
    { artwork, title, caption, packageTitle },
  ] of DEMO_REELS.entries()) {
    const video = await storeVideo(
      context,
      staff,
      join(ARTWORK_DIRECTORY, `${artwork}-reel.mp4`),
    );
    await createReel(backdateContext(context, daysAgo), staff, {
      videoId: video.id,
      coverImageId: await catalogue.storeArtwork(`${artwork}-portrait`),
      title,
      caption,
      packageId: catalogue.getPackageId(packageTitle),
    });
  }
}
