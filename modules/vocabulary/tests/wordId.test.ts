import { deriveWordId } from '../logic/wordId';

const USER_ID = '0b8f4c1e-5d0a-4c59-9a53-0d1f6f3c7a11';
const OTHER_USER_ID = '7c2d9e44-1b6f-4f0e-8a2c-3e5b7d9f1a22';
const sense = { lemma: 'capitán', partOfSpeech: 'noun', gender: 'masculine' };

it('ignores case, spacing and Unicode composition of the lemma', () => {
  const lemma = ' CAPITÁN '.normalize('NFD');

  expect(deriveWordId(USER_ID, { ...sense, lemma })).toBe(deriveWordId(USER_ID, sense));
});

it.each([{ lemma: 'capitan' }, { partOfSpeech: 'adjective' }, { gender: 'feminine' }])(
  'differs for %j',
  (difference) => {
    expect(deriveWordId(USER_ID, { ...sense, ...difference })).not.toBe(
      deriveWordId(USER_ID, sense),
    );
  },
);

it('differs between learners', () => {
  expect(deriveWordId(OTHER_USER_ID, sense)).not.toBe(deriveWordId(USER_ID, sense));
});
