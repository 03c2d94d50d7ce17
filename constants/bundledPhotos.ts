export const KITTEN_PHOTO = {
  source: require('@/assets/photos/kitten-with-yarn.jpg') as number,
  width: 400,
  height: 400,
};

export const ESPRESSO_PHOTO = {
  source: require('@/assets/photos/cafe-espresso.jpg') as number,
  width: 600,
  height: 400,
};
