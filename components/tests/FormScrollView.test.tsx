import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { DeviceEventEmitter, type ScrollView, TextInput } from 'react-native';

import { FormScrollView } from '../FormScrollView';

const VIEWPORT_HEIGHT = 300;
const FIELD_HEIGHT = 50;

/** Shows the keyboard for a field at `fieldTop`, and returns the `scrollTo` mock. */
function showKeyboard(fieldTop: number) {
  const ref = createRef<ScrollView>();
  render(<FormScrollView ref={ref} testID="form" />);
  const form = screen.getByTestId('form');
  // React Native's ScrollView mock does not set `innerViewRef`.
  form.props.innerViewRef.current = {};
  fireEvent(form, 'layout', { nativeEvent: { layout: { height: VIEWPORT_HEIGHT } } });
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (_content, onSuccess) => onSuccess(0, fieldTop, 280, FIELD_HEIGHT),
  });

  act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { height: 260 } }));
  return ref.current.scrollTo;
}

beforeEach(() => jest.clearAllMocks());

it('scrolls to a focused field that is below the viewport', () => {
  expect(showKeyboard(400)).toHaveBeenCalledWith({ y: 190 });
});

it('does not scroll for a focused field that is visible', () => {
  expect(showKeyboard(100)).not.toHaveBeenCalled();
});
