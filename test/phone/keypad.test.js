import { act, renderHook } from '@testing-library/react-native';
import { useState } from 'react';
import { useKeypadInput } from '../../src/hooks/useKeypadInput';

function renderInput() {
  const { result } = renderHook(() => useKeypadInput(...useState('')));
  return {
    getProps: () => result.current.inputProps,
    pressKeys: keys =>
      [...keys].forEach(key => act(() => result.current.pressKey(key))),
    reportCaret: index =>
      result.current.inputProps.onSelectionChange({
        nativeEvent: { selection: { start: index, end: index } },
      }),
  };
}

test('a late caret event from an earlier key does not reorder digits', () => {
  const input = renderInput();
  input.pressKeys('12');
  input.reportCaret(1);
  input.pressKeys('3');
  expect(input.getProps().value).toBe('123');
});

test('keys go to the caret that the user placed', () => {
  const input = renderInput();
  input.pressKeys('12');
  act(() => input.getProps().onPressIn());
  input.reportCaret(1);
  input.pressKeys('34');
  expect(input.getProps()).toMatchObject({
    value: '1342',
    selection: { start: 3, end: 3 },
  });
});
