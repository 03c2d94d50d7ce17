import { readdirSync } from 'node:fs';

import { PHOTO_CREDITS } from '../logic/photoCredits';

it('credits exactly the photos that ship', () => {
  const shippedFileNames = ['assets/photos', 'server/ojeada/topics/content']
    .flatMap((directory) => readdirSync(directory))
    .filter((fileName) => fileName.endsWith('.jpg'));

  const creditedFileNames = PHOTO_CREDITS.flatMap(({ photos }) => photos).flatMap(
    ({ fileNames }) => fileNames,
  );

  expect(creditedFileNames.sort()).toEqual(shippedFileNames.sort());
});
