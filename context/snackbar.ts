import { create } from 'zustand';

export type SnackbarMessage = { text: string; action?: { label: string; onPress: () => void } };

export const useSnackbarStore = create<{ message?: SnackbarMessage; messageCount: number }>(() => ({
  messageCount: 0,
}));

export function showSnackbar(text: string, action?: SnackbarMessage['action']): void {
  useSnackbarStore.setState(({ messageCount }) => ({
    message: { text, action },
    messageCount: messageCount + 1,
  }));
}

export function hideSnackbar(): void {
  useSnackbarStore.setState({ message: undefined });
}
