import { LOGO, SPACING } from '@sidehill/core/theme';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { SafeAreaView } from 'react-native-safe-area-context';
import Svg, { Path } from 'react-native-svg';
import { useStore } from 'zustand';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useBackButton } from '@/components/ui/useBackButton';
import { useServices } from '@/lib/services/hooks';
import { createStylesHook, useColors } from '@/lib/theme/useTheme';
import { CodeForm } from './CodeForm';
import { CodeRequestForm } from './CodeRequestForm';
import { PasswordForm } from './PasswordForm';
import type { SignInStep } from './signInStep';

/** Keeps the submit button visible below the focused field. */
const KEYBOARD_OFFSET = 110;

interface SignInScreenProps {
  magicLink?: { email: string; code: string };
}

export function SignInScreen({ magicLink }: SignInScreenProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const { session } = useServices();
  const expiredEmail = useStore(session.store, (state) =>
    state.isSignInRequired ? state.profile?.user.email : undefined,
  );
  // A link only fills in the form. Signing in unasked would let someone else's link put the
  // user's new markers in that person's account.
  const [step, setStep] = useState<SignInStep>(
    magicLink ? { name: 'code', ...magicLink } : { name: 'password', email: expiredEmail ?? '' },
  );

  return (
    <SafeAreaView style={styles.screen}>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_OFFSET}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <View style={styles.brand}>
          <Svg aria-hidden width={72} height={72} viewBox={LOGO.viewBox}>
            {LOGO.paths.map((path) => (
              <Path key={path} d={path} fill={colors.accent} />
            ))}
          </Svg>
          <Text variant="display">Sidehill</Text>
          <Text color="secondaryText" style={styles.tagline}>
            Your spots stay yours, signal or not.
          </Text>
        </View>
        {expiredEmail !== undefined && (
          <Notice
            tone="warning"
            message="Sign in again to sync. Everything on this phone is safe."
          />
        )}
        {step.name === 'password' && <PasswordForm email={step.email} onStepChange={setStep} />}
        {step.name === 'codeRequest' && <CodeRequestForm {...step} onStepChange={setStep} />}
        {step.name === 'code' && <CodeForm {...step} onStepChange={setStep} />}
        {expiredEmail !== undefined && <ContinueOfflineButton />}
      </KeyboardAwareScrollView>
    </SafeAreaView>
  );
}

function ContinueOfflineButton(): ReactNode {
  const { continueOffline } = useServices().session;
  useBackButton(continueOffline);
  return <Button variant="text" label="Continue offline" onPress={continueOffline} />;
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.screen },
  content: { flexGrow: 1, justifyContent: 'center', gap: SPACING.md, padding: SPACING.xl },
  tagline: { textAlign: 'center' },
  brand: { alignItems: 'center', paddingBottom: SPACING.lg },
}));
