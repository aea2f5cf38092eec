import { useState, type ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { SafeAreaView } from 'react-native-safe-area-context';

import appIcon from '@/assets/images/icon.png';
import { Notice } from '@/components/ui/Notice';
import { TileIllustration, type IllustrationTile } from '@/components/ui/StateMessage';
import { Text } from '@/components/ui/Text';
import { useStartSession } from '@/hooks/account/useStartSession';
import { useServices } from '@/hooks/data/useServices';
import { useSession } from '@/hooks/data/useSession';
import { useTranslator } from '@/hooks/ui/useTranslator';
import { requestSignInCode, verifySignInCode } from '@/lib/api/auth';
import { parseEmail } from '@/lib/domain/parsers/email';
import { SPACING } from '@/lib/theme/metrics';

import { CodeEntry } from './CodeEntry';
import { RecipientEntry } from './RecipientEntry';
import { SocialSignInButtons } from './SocialSignInButtons';

/** Keeps the button under the field above the keyboard too. */
const KEYBOARD_CLEARANCE = 110;
const WELCOME_TILES: IllustrationTile[] = [
  { icon: 'map-marker-outline', tone: 'visit' },
  { icon: 'pencil-outline', tone: 'deadline' },
  { icon: 'cash', tone: 'payment' },
];
const MAIL_TILES: IllustrationTile[] = [{ icon: 'email-check-outline', tone: 'visit' }];

export function SignInScreen(): ReactElement {
  const { t, language } = useTranslator();
  const { api } = useServices();
  const startSession = useStartSession();
  const expiredEmail = useSession((session) => (session.isExpired ? session.user?.email : undefined));
  const [email, setEmail] = useState(expiredEmail ?? '');
  const [isCodeSent, setIsCodeSent] = useState(false);

  async function sendCode(address: string): Promise<void> {
    await requestSignInCode(api, address, language);
    setEmail(address);
    setIsCodeSent(true);
  }

  return (
    <SafeAreaView style={styles.screen}>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <View style={styles.brand}>
          <Image source={appIcon} alt="" aria-hidden style={styles.icon} />
          <Text variant="heading">{t('common.appName')}</Text>
        </View>
        <View style={styles.hero}>
          <TileIllustration tiles={isCodeSent ? MAIL_TILES : WELCOME_TILES} />
          <Text role="heading" variant="title" align="center">
            {t(isCodeSent ? 'signIn.codeTitle' : 'signIn.headline')}
          </Text>
          <Text color="mutedText" align="center">
            {isCodeSent ? t('signIn.codeSentTo', { recipient: email }) : t('signIn.intro')}
          </Text>
        </View>
        {isCodeSent ? (
          <CodeEntry
            submitLabel={t('signIn.submit')}
            verifyCode={async (code) => startSession(await verifySignInCode(api, email, code))}
            resendCode={() => sendCode(email)}
            changeRecipient={{ label: t('signIn.changeEmail'), onPress: () => setIsCodeSent(false) }}
          />
        ) : (
          <>
            {!!expiredEmail && <Notice severity="warning" message={t('signIn.sessionExpired')} />}
            <RecipientEntry
              label={t('signIn.email')}
              initialText={email}
              parseRecipient={parseEmail}
              sendCode={sendCode}
              placeholder="name@example.com"
              autoComplete="email"
              keyboardType="email-address"
            />
            <Text variant="caption" color="mutedText" align="center">
              {t('signIn.emailHint')}
            </Text>
            <SocialSignInButtons />
          </>
        )}
      </KeyboardAwareScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, padding: SPACING.xl, paddingTop: SPACING.lg, gap: SPACING.md },
  brand: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  icon: { width: 32, height: 32, borderRadius: 9 },
  hero: { flexGrow: 1, justifyContent: 'center', gap: SPACING.sm, paddingVertical: SPACING.xl },
});
