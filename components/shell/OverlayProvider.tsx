import { useMemo, type ReactNode } from 'react';
import { MD3DarkTheme, MD3LightTheme, PaperProvider, Portal, type MD3Theme } from 'react-native-paper';
import { NoteDialog } from '@/components/results/NoteDialog';
import { useNoteDialogStore } from '@/components/results/note-dialog-store';
import { Icon } from '@/components/ui/Icon';
import type { Theme } from '@/constants/app-theme';
import type { IconName } from '@/constants/icons';
import { useSnackbarStore } from '@/context/snackbar';
import { useTheme } from '@/context/theme-context';
import { MessageSnackbar } from './MessageSnackbar';

const PAPER_SETTINGS = {
  icon: ({ name, size }: { name: string; size: number }) => <Icon name={name as IconName} size={size} />,
};

function createPaperTheme({ scheme, colors, fonts }: Theme): MD3Theme {
  const base = scheme === 'dark' ? MD3DarkTheme : MD3LightTheme;
  return {
    ...base,
    colors: {
      ...base.colors,
      primary: colors.accent,
      background: colors.background,
      surface: colors.card,
      onSurface: colors.text,
      error: colors.error,
      backdrop: colors.backdrop,
      inverseSurface: colors.text,
      inverseOnSurface: colors.background,
      inversePrimary: colors.background,
    },
    fonts: {
      ...base.fonts,
      bodyMedium: { ...base.fonts.bodyMedium, ...fonts.regular },
      labelLarge: { ...base.fonts.labelLarge, fontWeight: 'normal', ...fonts.bold },
    },
  };
}

function SnackbarHost(): ReactNode {
  const { message, messageCount } = useSnackbarStore();
  return message ? <MessageSnackbar key={messageCount} message={message} /> : null;
}

function NoteDialogHost(): ReactNode {
  const { target } = useNoteDialogStore();
  return target ? <NoteDialog target={target} /> : null;
}

/** Hosts sheets and dialogs, with the snackbar above them so that a failed write is always visible. */
export function OverlayProvider({ children }: { children: ReactNode }): ReactNode {
  const theme = useTheme();
  const paperTheme = useMemo(() => createPaperTheme(theme), [theme]);
  return (
    <PaperProvider theme={paperTheme} settings={PAPER_SETTINGS}>
      <Portal.Host>
        {children}
        <NoteDialogHost />
      </Portal.Host>
      <SnackbarHost />
    </PaperProvider>
  );
}
