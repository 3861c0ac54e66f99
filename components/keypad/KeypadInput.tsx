import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState, type ReactNode } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { useStore } from 'zustand';
import { MAX_INPUT_FONT_SCALE, useInputStyles } from '@/components/form/input-styles';
import { usePreferences } from '@/context/preferences';
import { useTheme } from '@/context/theme-context';
import { editText, type Selection } from '@/lib/keypad/edit-text';
import { getNumberSymbols } from '@/lib/numbers/number-symbols';
import { useKeypad, type KeypadField } from './keypad-controller';
import { getNumberLayout, type KeypadKey, type KeypadLayout } from './keypad-layouts';

export type KeypadInputProps = Pick<
  TextInputProps,
  'style' | 'autoFocus' | 'placeholder' | 'multiline' | 'onLayout'
> & {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  /** Defaults to the number keypad of the user's locale. */
  layout?: KeypadLayout;
  /** Reports when this field gains or loses the keypad. */
  onActiveChange?: (isActive: boolean) => void;
};

/** A real text input (caret, selection, paste, hardware keys) that opens the app's keypad, not the system's. */
export function KeypadInput(props: KeypadInputProps): ReactNode {
  const {
    label,
    value,
    onChangeText,
    layout: customLayout,
    onActiveChange,
    autoFocus,
    style,
    ...inputProps
  } = props;
  const { store, registerField, openKeypad, pressKey } = useKeypad();
  const { locale } = usePreferences();
  const { colors } = useTheme();
  const styles = useInputStyles();
  const layout = customLayout ?? getNumberLayout(getNumberSymbols(locale).decimalSeparator);

  const inputRef = useRef<TextInput>(null);
  const selectionRef = useRef<Selection>({ start: value.length, end: value.length });
  // The selection is controlled only after a key press; controlling it always makes Android's caret jump.
  const [forcedSelection, setForcedSelection] = useState<Selection>();
  // A value that the user did not type is selected on focus, so the first key replaces it.
  const [{ text: knownText, isTyped }, setOrigin] = useState({ text: value, isTyped: false });
  // The tap that focuses the field can report its caret after the focus event; that caret is ignored.
  const isPreselectingRef = useRef(false);

  function trackSelection(selection: Selection): void {
    if (isPreselectingRef.current && selection.end - selection.start < value.length) return;
    isPreselectingRef.current = false;
    selectionRef.current = selection;
    setForcedSelection(undefined);
  }

  function changeText(text: string, selection?: Selection): void {
    isPreselectingRef.current = false;
    setOrigin({ text, isTyped: true });
    setForcedSelection(selection);
    onChangeText(text);
  }

  function applyKey({ action, isOperator }: KeypadKey): void {
    if (action.type === 'hide' || action.type === 'next') return;
    const { start, end } = selectionRef.current;
    const continuesValue = isOperator && !isTyped && start === 0 && end >= value.length;
    const selection = continuesValue ? { start: value.length, end: value.length } : selectionRef.current;
    const { text, caretIndex } = editText(value, selection, action);
    selectionRef.current = { start: caretIndex, end: caretIndex };
    changeText(text, selectionRef.current);
  }

  const reportActiveChange = useEffectEvent((isFieldActive: boolean) => onActiveChange?.(isFieldActive));
  const applyKeyRef = useRef(applyKey);
  useImperativeHandle(applyKeyRef, () => applyKey);
  const [field] = useState<KeypadField>(() => ({
    focus: () => inputRef.current?.focus(),
    blur: () => inputRef.current?.blur(),
    applyKey: (key) => applyKeyRef.current?.(key),
    measurePosition: () =>
      new Promise((resolve) => inputRef.current?.measureInWindow((x, y) => resolve({ x, y }))),
  }));
  const isActive = useStore(store, (state) => state.activeField === field);
  // Reset, a swap or a shortcut has replaced the text, so the old caret has no meaning.
  if (value !== knownText) {
    setOrigin({ text: value, isTyped: false });
    setForcedSelection(isActive ? { start: 0, end: value.length } : undefined);
  }

  // A timer lets the field appear before the keypad is mounted.
  useEffect(() => {
    const timer = autoFocus ? setTimeout(field.focus) : undefined;
    return () => clearTimeout(timer);
  }, [autoFocus, field]);
  useEffect(() => registerField(field), [registerField, field]);
  useEffect(() => {
    if (isActive) openKeypad(field, layout);
  }, [isActive, openKeypad, field, layout]);
  useEffect(() => {
    if (!isActive) return undefined;
    reportActiveChange(true);
    return () => reportActiveChange(false);
  }, [isActive]);
  // Where pressing a key moves the focus to that key, the field takes it back.
  useEffect(() => {
    if (!forcedSelection) return;
    selectionRef.current = forcedSelection;
    inputRef.current?.focus();
  }, [forcedSelection]);

  return (
    <TextInput
      {...inputProps}
      ref={inputRef}
      aria-label={label}
      value={value}
      selection={forcedSelection}
      selectTextOnFocus={!isTyped}
      showSoftInputOnFocus={false}
      autoCapitalize="none"
      autoCorrect={false}
      spellCheck={false}
      submitBehavior="submit"
      maxFontSizeMultiplier={MAX_INPUT_FONT_SCALE}
      placeholderTextColor={colors.secondaryText}
      cursorColor={colors.accent}
      onChangeText={(text) => changeText(text)}
      onSelectionChange={({ nativeEvent }) => trackSelection(nativeEvent.selection)}
      onFocus={() => {
        isPreselectingRef.current = !isTyped;
        if (!isTyped) selectionRef.current = { start: 0, end: value.length };
        openKeypad(field, layout);
      }}
      onSubmitEditing={() => pressKey({ action: { type: 'next' } })}
      style={[styles.input, style]}
    />
  );
}
