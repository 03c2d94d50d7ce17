interface LicenceGroup {
  licence: string;
  licenceUrl?: string;
  photos: { subject: string; author: string; usedIn: string }[];
}

/** The photos in assets/photos and those of the server's built-in topics. */
export const PHOTO_CREDITS: LicenceGroup[] = [
  {
    licence: 'CC BY 4.0',
    licenceUrl: 'https://creativecommons.org/licenses/by/4.0/',
    photos: [{ subject: 'Wine', author: 'Jakub Mede', usedIn: 'At home' }],
  },
  {
    licence: 'CC0',
    licenceUrl: 'https://creativecommons.org/publicdomain/zero/1.0/',
    photos: [
      { subject: 'Tourist with a camera', author: 'rawpixel', usedIn: 'Welcome, Travel' },
      { subject: 'Espresso', author: 'Rachel Michetti', usedIn: 'Snap & Learn, Job interviews' },
      { subject: 'Street at sunset', author: 'Budgie Desktop Developers', usedIn: 'Around town' },
      { subject: 'Sushi', author: 'Skitterphoto', usedIn: 'Eating out' },
      { subject: 'Books', author: 'Pixabay', usedIn: 'Study' },
      { subject: 'Football', author: 'Pixabay', usedIn: 'Sport' },
    ],
  },
  {
    licence: 'Public domain',
    photos: [
      { subject: 'Kitten with yarn', author: 'Loliloli', usedIn: 'Home' },
      { subject: 'Citrus fruit', author: 'US Department of Agriculture', usedIn: 'Food' },
    ],
  },
];
