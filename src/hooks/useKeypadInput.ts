import { useLayoutEffect, useMemo, useRef, useState } from 'react';
import type { TextInputProps } from 'react-native';
import {
  applyKey,
  type KeypadEdit,
  type Selection,
} from '../domain/money/keypad';

export interface KeypadInput {
  /** Spread these on the TextInput. */
  inputProps: TextInputProps;
  /** Types a key over the selection or at the caret. Its identity is stable. */
  pressKey(key: string): void;
}

/** Connects the Keypad to a TextInput that holds `value`. Pasting and hardware keyboards keep working. */
export function useKeypadInput(
  value: string,
  onChange: (text: string) => void,
): KeypadInput {
  const [lastEdit, setLastEdit] = useState<KeypadEdit>();
  const latest = useRef({ value, onChange });
  /** Undefined stands for the end of the text. */
  const selection = useRef<Selection>(undefined);
  /**
   * The native field also reports the caret moves that keypad edits cause. On a slow phone such a
   * report arrives after the next key, so a caret is accepted only after the user touches the field.
   */
  const isUserMovingCaret = useRef(false);

  useLayoutEffect(() => {
    if (value !== latest.current.value) {
      selection.current = undefined;
      isUserMovingCaret.current = false;
    }
    latest.current = { value, onChange };
  });

  const { pressKey, handlers } = useMemo(() => {
    const changeText = (text: string): void => {
      latest.current.value = text;
      latest.current.onChange(text);
    };
    const releaseCaret = (): void => {
      isUserMovingCaret.current = true;
      setLastEdit(undefined);
    };
    return {
      pressKey(key: string): void {
        const text = latest.current.value;
        const edit = applyKey(
          text,
          selection.current ?? createCaret(text.length),
          key,
        );
        if (!edit) return;
        selection.current = createCaret(edit.caretIndex);
        isUserMovingCaret.current = false;
        setLastEdit(edit);
        changeText(edit.text);
      },
      handlers: {
        onPressIn: releaseCaret,
        onPointerDown: releaseCaret,
        onKeyPress: releaseCaret,
        onChangeText(text) {
          releaseCaret();
          if (selection.current?.start !== selection.current?.end)
            selection.current = undefined;
          changeText(text);
        },
        onSelectionChange({ nativeEvent }) {
          const { start, end } = nativeEvent.selection;
          if (isUserMovingCaret.current || start !== end)
            selection.current = { start, end };
        },
      } satisfies TextInputProps,
    };
  }, []);

  return {
    pressKey,
    inputProps: {
      ...handlers,
      value,
      selection:
        lastEdit?.text === value ? createCaret(lastEdit.caretIndex) : undefined,
      showSoftInputOnFocus: false,
      autoCorrect: false,
    },
  };
}

function createCaret(index: number): Selection {
  return { start: index, end: index };
}
