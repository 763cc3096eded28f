import { beforeEach, expect, jest, test } from '@jest/globals';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, ScrollView, TextInput } from 'react-native';
import { KeyboardAwareScrollView } from './KeyboardAwareScrollView';

const VIEWPORT_HEIGHT = 300;
const INPUT_HEIGHT = 48;

function showKeyboard({ inputTop, scrollOffset }: { inputTop: number; scrollOffset: number }): void {
  const focusedInput = {
    measureLayout: (_content: unknown, onMeasure: (...frame: number[]) => void) =>
      onMeasure(0, inputTop, 320, INPUT_HEIGHT),
  };
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(focusedInput as never);
  render(<KeyboardAwareScrollView />);
  fireEvent(screen.root, 'layout', { nativeEvent: { layout: { height: VIEWPORT_HEIGHT } } });
  fireEvent.scroll(screen.root, { nativeEvent: { contentOffset: { y: scrollOffset } } });
  DeviceEventEmitter.emit('keyboardDidShow', {});
}

beforeEach(() => void jest.clearAllMocks());

test('an input under the keyboard scrolls above it, with room for its error', () => {
  showKeyboard({ inputTop: 500, scrollOffset: 0 });

  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 280 });
});

test('an input above the keyboard stays where it is', () => {
  showKeyboard({ inputTop: 500, scrollOffset: 400 });

  expect(ScrollView.prototype.scrollTo).not.toHaveBeenCalled();
});
