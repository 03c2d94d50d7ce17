import { fireEvent, screen } from '@testing-library/react-native';

import { buildApiResponses } from '@/tests/factories/apiResponses';
import { renderApp } from '@/tests/utils/renderApp';

const CORRECTION = {
  id: 'correction',
  original: 'Veo un taza',
  corrected: 'Veo una taza.',
  improved: 'Veo una taza blanca.',
  feedback: 'Check the article.',
  notes: [{ offset: 4, length: 2, replacement: 'una', message: 'Taza is feminine.' }],
  score: 80,
};

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

it('can be played to its finish screen from the list, as with a screen reader', async () => {
  const responses = { ...buildApiResponses(), '/corrections': CORRECTION };
  renderApp({ path: '/daily-photo', responses });

  await pressButton('Show the objects as a list');
  await pressButton('Play Find it');
  await pressButton('meaning of taza');
  await pressButton('Next');
  await pressButton('Describe it');
  fireEvent.changeText(await screen.findByLabelText('Your description'), CORRECTION.original);
  await pressButton('Check');
  await pressButton('Continue');

  expect(await screen.findByText('Photo complete')).toBeOnTheScreen();
  expect(screen.getByText('1/1')).toBeOnTheScreen();
});
