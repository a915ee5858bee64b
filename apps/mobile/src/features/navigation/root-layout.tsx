import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { useEffect } from 'react';

import { useAppContext } from '@/application/app-context';
import { usePreferences } from '@/application/preferences-store';
import { useRefetchOnNavigation } from '@/application/query-hooks';
import { DialogHost } from '@/shared/components/dialog';
import { Column } from '@/shared/components/layout';
import { useIsModalOpen } from '@/shared/components/modal-store';
import { showToast, ToastHost } from '@/shared/components/toast';
import { useAppearance } from '@/shared/theme/appearance-context';

/** A native modal presentation would cover the sheet, dialog and toast hosts. */
const MODAL_OPTIONS = { animation: 'slide_from_bottom' } as const;
const MODAL_ROUTES = ['entry/new', 'entry/[id]/edit', 'thread/new', 'thread/[id]/edit', 'paywall'];

export function RootLayout() {
  const { events } = useAppContext();
  const isModalOpen = useIsModalOpen();
  useRefetchOnNavigation();
  useEffect(() => {
    events.on('actionFailed', showToast);
    return () => events.off('actionFailed', showToast);
  }, [events]);

  return (
    <Column isFlexible>
      <BottomSheetModalProvider>
        <Column isFlexible aria-hidden={isModalOpen}>
          <RootStack />
        </Column>
      </BottomSheetModalProvider>
      <ToastHost />
      <DialogHost />
    </Column>
  );
}

function RootStack() {
  const { colours, isDark } = useAppearance();
  const hasCompletedOnboarding = usePreferences(
    (preferences) => preferences.hasCompletedOnboarding,
  );
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  return (
    <ThemeProvider
      value={{ ...baseTheme, colors: { ...baseTheme.colors, background: colours.background } }}
    >
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={hasCompletedOnboarding}>
          <Stack.Screen name="(tabs)" />
        </Stack.Protected>
        <Stack.Protected guard={!hasCompletedOnboarding}>
          <Stack.Screen name="onboarding" />
        </Stack.Protected>
        {MODAL_ROUTES.map((name) => (
          <Stack.Screen key={name} name={name} options={MODAL_OPTIONS} />
        ))}
      </Stack>
    </ThemeProvider>
  );
}
