import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useSocialProviders } from '@/hooks/account/useSocialProviders';
import { useStartSession } from '@/hooks/account/useStartSession';
import { useRequest } from '@/hooks/data/useRequest';
import { useServices } from '@/hooks/data/useServices';
import { usePalette } from '@/hooks/ui/usePalette';
import { useTranslator } from '@/hooks/ui/useTranslator';
import { signInWithProvider } from '@/lib/api/socialSignIn';
import { SPACING } from '@/lib/theme/metrics';

/** One button per provider that the server is configured with. Renders nothing when there is none. */
export function SocialSignInButtons(): ReactElement | null {
  const { t } = useTranslator();
  const { api, dependencies } = useServices();
  const providers = useSocialProviders();
  const startSession = useStartSession();
  const request = useRequest();
  const [activeProviderId, setActiveProviderId] = useState<string>();
  const lineStyle = [styles.line, { backgroundColor: usePalette().outline }];

  async function signIn(providerId: string): Promise<void> {
    setActiveProviderId(providerId);
    const session = await signInWithProvider(api, dependencies.socialAuthorizer, providerId);
    if (session) await startSession(session);
  }

  if (providers.length === 0) return null;
  return (
    <View style={styles.container}>
      <View style={styles.divider}>
        <View style={lineStyle} />
        <Text variant="caption" color="mutedText">
          {t('social.or')}
        </Text>
        <View style={lineStyle} />
      </View>
      {request.error !== undefined && <Notice severity="error" message={request.error} />}
      {providers.map(({ id, label }) => (
        <Button
          key={id}
          variant="secondary"
          label={t('social.continueWith', { provider: label })}
          isLoading={request.isPending && id === activeProviderId}
          onPress={() => request.runRequest(() => signIn(id))}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.md },
  divider: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  line: { flex: 1, height: 1 },
});
