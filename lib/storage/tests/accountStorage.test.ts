import {
  closeAccountStorage,
  MAX_VALUE_BYTES,
  openAccountStorage,
  readStoredValue,
  writeStoredValue,
} from '../accountStorage';

afterEach(closeAccountStorage);

it('keeps the stored value when the next one is too large for Android to read', async () => {
  await openAccountStorage('user');
  await writeStoredValue('chat', 'hola');
  const threeByteCharacters = 'あ'.repeat(MAX_VALUE_BYTES / 2);

  await writeStoredValue('chat', threeByteCharacters);

  await openAccountStorage('user');
  expect(readStoredValue('chat')).toBe('hola');
});
