interface LicenceGroup {
  licence: string;
  licenceUrl?: string;
  /** `fileNames` are in assets/photos and server/ojeada/topics/content. */
  photos: { subject: string; author: string; fileNames: string[] }[];
}

/** Every photo that ships with the app or with the server's built-in topics. */
export const PHOTO_CREDITS: LicenceGroup[] = [
  {
    licence: 'CC BY 4.0',
    licenceUrl: 'https://creativecommons.org/licenses/by/4.0/',
    photos: [
      { subject: '“Wine”, a room with a drum', author: 'Jakub Mede', fileNames: ['at-home.jpg'] },
    ],
  },
  {
    licence: 'CC0',
    licenceUrl: 'https://creativecommons.org/publicdomain/zero/1.0/',
    photos: [
      {
        subject: 'Tourist with a camera',
        author: 'rawpixel',
        fileNames: ['tourist-with-camera.jpg', 'travel.jpg'],
      },
      {
        subject: 'Espresso',
        author: 'Rachel Michetti',
        fileNames: ['cafe-espresso.jpg', 'job-interviews.jpg'],
      },
      {
        subject: 'Street at sunset',
        author: 'Budgie Desktop Developers',
        fileNames: ['around-town.jpg'],
      },
      { subject: 'Sushi', author: 'Skitterphoto', fileNames: ['eating-out.jpg'] },
      { subject: 'Books and flowers', author: 'Pixabay', fileNames: ['study.jpg'] },
      { subject: 'Football in a stadium', author: 'Pixabay', fileNames: ['sport.jpg'] },
    ],
  },
  {
    licence: 'Public domain',
    photos: [
      { subject: 'Kitten with yarn', author: 'Loliloli', fileNames: ['kitten-with-yarn.jpg'] },
      { subject: 'Citrus slices', author: 'US Department of Agriculture', fileNames: ['food.jpg'] },
    ],
  },
];
