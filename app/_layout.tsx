import { Stack, type ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { FailureScreen } from '@/components/shell/FailureScreen';
import { OverlayProvider } from '@/components/shell/OverlayProvider';
import { StorageProvider } from '@/components/shell/StorageProvider';
import { ClockProvider } from '@/context/clock';
import { useTheme } from '@/context/theme-context';

export function ErrorBoundary({ retry }: ErrorBoundaryProps): ReactNode {
  return <FailureScreen reason="render" onRetry={retry} />;
}

function RootStack(): ReactNode {
  const { colors } = useTheme();
  return (
    <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.background } }} />
  );
}

export default function RootLayout(): ReactNode {
  return (
    <StorageProvider>
      <ClockProvider>
        <OverlayProvider>
          <RootStack />
        </OverlayProvider>
      </ClockProvider>
    </StorageProvider>
  );
}
