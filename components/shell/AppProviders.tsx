import { ActionSheetProvider } from '@expo/react-native-action-sheet';
import { useLocales } from 'expo-localization';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useColorScheme, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { ThemeProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { OverlayHost } from '@/components/ui/layout/OverlayHost';
import { ServicesContext } from '@/hooks/data/useServices';
import { useSettings } from '@/hooks/data/useSettings';
import { PaletteContext } from '@/hooks/ui/usePalette';
import { TranslatorContext } from '@/hooks/ui/useTranslator';
import type { Language } from '@/lib/domain/records';
import { getTranslator, resolveLanguage } from '@/lib/i18n/translator';
import type { Services } from '@/lib/store/services';
import { PALETTES } from '@/lib/theme/palette';
import { createPaperTheme } from '@/lib/theme/paperTheme';

import { ConfirmProvider } from './ConfirmProvider';
import { SnackbarProvider } from './SnackbarProvider';

/** Colours, language and safe areas. It needs no services, so the start-up error screen can use it. */
export function AppearanceProvider({
  language,
  children,
}: {
  language: Language | null;
  children: ReactNode;
}): ReactElement {
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const paperTheme = useMemo(() => createPaperTheme(colorScheme), [colorScheme]);
  const deviceLanguage = resolveLanguage(useLocales().map((locale) => locale.languageCode));
  const palette = PALETTES[colorScheme];
  return (
    <PaletteContext value={palette}>
      <TranslatorContext value={getTranslator(language ?? deviceLanguage)}>
        <ThemeProvider theme={paperTheme}>
          <SafeAreaProvider>
            <View role="main" style={[styles.fill, { backgroundColor: palette.background }]}>
              {children}
            </View>
          </SafeAreaProvider>
        </ThemeProvider>
      </TranslatorContext>
    </PaletteContext>
  );
}

/**
 * An overlay renders at its host, so every context that it needs is provided above the hosts.
 * The outer host keeps confirmation dialogs above the sheets of the inner one.
 */
function InteractionProviders({ children }: { children: ReactNode }): ReactElement {
  return (
    <AppearanceProvider language={useSettings().language}>
      <GestureHandlerRootView>
        <KeyboardProvider>
          <ActionSheetProvider>
            <View style={styles.fill}>
              <SnackbarProvider>
                <OverlayHost>
                  <ConfirmProvider>
                    <OverlayHost>{children}</OverlayHost>
                  </ConfirmProvider>
                </OverlayHost>
              </SnackbarProvider>
            </View>
          </ActionSheetProvider>
        </KeyboardProvider>
      </GestureHandlerRootView>
    </AppearanceProvider>
  );
}

export function AppProviders({
  services,
  children,
}: {
  services: Services;
  children: ReactNode;
}): ReactElement {
  return (
    <ServicesContext value={services}>
      <InteractionProviders>{children}</InteractionProviders>
    </ServicesContext>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
