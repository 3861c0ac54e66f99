import { createStore, type StoreApi } from 'zustand';
import { createRequiredContext } from '@/context/create-required-context';
import type { KeypadKey, KeypadLayout } from './keypad-layouts';

export type KeypadField = {
  focus: () => void;
  blur: () => void;
  applyKey: (key: KeypadKey) => void;
  measurePosition: () => Promise<{ x: number; y: number }>;
};

type KeypadState = { activeField?: KeypadField; nextField?: KeypadField; layout?: KeypadLayout };

export type KeypadController = {
  store: StoreApi<KeypadState>;
  /** Returns the unregister function. */
  registerField: (field: KeypadField) => () => void;
  openKeypad: (field: KeypadField, layout: KeypadLayout) => void;
  closeKeypad: () => void;
  pressKey: (key: KeypadKey) => void;
};

const SAME_LINE_TOLERANCE = 24;

export const [KeypadContext, useKeypad] = createRequiredContext<KeypadController>('keypad');

/** Fields mount in any order as modes and rows change, so reading order comes from their positions. */
async function findNextField(fields: KeypadField[], current: KeypadField): Promise<KeypadField | undefined> {
  const positions = await Promise.all(
    fields.map(async (field) => ({ field, ...(await field.measurePosition()) })),
  );
  positions.sort((left, right) =>
    Math.abs(left.y - right.y) < SAME_LINE_TOLERANCE ? left.x - right.x : left.y - right.y,
  );
  return positions[positions.findIndex(({ field }) => field === current) + 1]?.field;
}

export function createKeypadController(): KeypadController {
  const store = createStore<KeypadState>(() => ({}));
  const fields = new Set<KeypadField>();

  function closeKeypad(): void {
    const { activeField } = store.getState();
    store.setState({}, true);
    activeField?.blur();
  }

  return {
    store,
    closeKeypad,
    registerField(field) {
      fields.add(field);
      return () => {
        fields.delete(field);
        if (store.getState().activeField === field) closeKeypad();
      };
    },
    openKeypad(field, layout) {
      const state = store.getState();
      if (state.activeField === field && state.layout === layout) return;
      store.setState({ activeField: field, layout });
      void findNextField([...fields], field).then((nextField) => {
        if (store.getState().activeField === field) store.setState({ nextField });
      });
    },
    pressKey(key) {
      const { activeField, nextField } = store.getState();
      if (key.action.type === 'next' && nextField) nextField.focus();
      else if (key.action.type === 'next' || key.action.type === 'hide') closeKeypad();
      else activeField?.applyKey(key);
    },
  };
}
