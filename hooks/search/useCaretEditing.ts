import { useRef } from 'react';
import type { TextInputProps } from 'react-native';

import { deleteBackward, insertText, type TextEdit } from '@/lib/search/editText';
import type { TextRange } from '@/lib/search/findMatch';

interface CaretEditing {
  /** Props with which the `TextInput` reports its caret. */
  inputProps: Pick<TextInputProps, 'onFocus' | 'onBlur' | 'onSelectionChange'>;
  insertCharacter(character: string): void;
  deleteCharacter(): void;
}

/** Edits the `value` of an input from on-screen keys: at its caret while it has focus, else at its end. */
export function useCaretEditing(value: string, onChangeText: (text: string) => void, maxLength: number): CaretEditing {
  const isFocusedRef = useRef(false);
  const selectionRef = useRef<TextRange | null>(null);

  function getSelection(): TextRange {
    const selection = isFocusedRef.current ? selectionRef.current : null;
    return selection ?? { start: value.length, end: value.length };
  }

  function applyEdit({ text, caretOffset }: TextEdit) {
    if (text.length > maxLength) return;
    selectionRef.current = { start: caretOffset, end: caretOffset };
    onChangeText(text);
  }

  return {
    inputProps: {
      onFocus: () => (isFocusedRef.current = true),
      onBlur: () => (isFocusedRef.current = false),
      onSelectionChange: (event) => (selectionRef.current = event.nativeEvent.selection),
    },
    insertCharacter: (character) => applyEdit(insertText(value, getSelection(), character)),
    deleteCharacter: () => applyEdit(deleteBackward(value, getSelection())),
  };
}
