import { QueryClientProvider } from '@tanstack/react-query';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { useStore } from 'zustand';

import { createI18n } from '@/lib/i18n';
import { resolveLanguage } from '@/stores/settingsStore';

import { ColorSchemeContext } from './ColorSchemeContext';
import type { Runtime } from './createRuntime';
import { RuntimeContext } from './RuntimeContext';

interface RuntimeProviderProps {
  runtime: Runtime;
  children: ReactNode;
}

export function RuntimeProvider({ runtime, children }: RuntimeProviderProps): ReactElement {
  const language = useStore(runtime.settingsStore, (settings) => resolveLanguage(settings.language));
  const i18n = useMemo(() => createI18n(language), [language]);
  const appearance = useStore(runtime.settingsStore, (settings) => settings.appearance);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <RuntimeContext value={runtime}>
      <QueryClientProvider client={runtime.queryClient}>
        <I18nextProvider i18n={i18n}>
          <ColorSchemeContext value={appearance === 'system' ? systemScheme : appearance}>
            {children}
          </ColorSchemeContext>
        </I18nextProvider>
      </QueryClientProvider>
    </RuntimeContext>
  );
}
