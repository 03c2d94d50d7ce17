import { fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';

import { AnswerField } from '../AnswerField';

function ControlledField({ initialValue }: { initialValue: string }) {
  const [value, setValue] = useState(initialValue);
  return <AnswerField value={value} onChangeText={setValue} onSubmit={jest.fn()} />;
}

function getField() {
  return screen.getByLabelText('Your answer');
}

function selectRange(start: number, end = start) {
  fireEvent(getField(), 'selectionChange', { nativeEvent: { selection: { start, end } } });
}

it('replaces the selection with the accented letter', () => {
  render(<ControlledField initialValue="arbol" />);
  selectRange(0, 1);

  fireEvent.press(screen.getByLabelText('Insert á'));

  expect(getField()).toHaveDisplayValue('árbol');
});

it('inserts at the caret after a deletion whose selection event came first', () => {
  render(<ControlledField initialValue="cafe" />);
  selectRange(3);
  fireEvent.changeText(getField(), 'caf');

  fireEvent.press(screen.getByLabelText('Insert é'));

  expect(getField()).toHaveDisplayValue('café');
});
