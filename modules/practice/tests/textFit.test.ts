import { chooseTextVariant } from '../logic/textFit';

const SIZING = {
  candidates: [
    { variant: 'display', maxLineCount: 1 },
    { variant: 'title', maxLineCount: 2 },
  ],
  fallback: 'heading',
};

it.each([
  ['la taza', 224, 'display'],
  ['to make the most of', 224, 'title'],
  ['el electrodoméstico', 224, 'heading'],
  ['el electrodoméstico', 294, 'title'],
])('sets "%s" on a line of %d points as %s', (text, lineWidth, expectedVariant) => {
  expect(chooseTextVariant(text, lineWidth, SIZING)).toBe(expectedVariant);
});
