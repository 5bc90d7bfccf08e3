import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, View } from 'react-native';
import { Logo, Screen, Text } from '../../components';
import { useHasPendingShare } from '../../libs/hooks/useSharedLinks';
import { createStyles, radii, spacing } from '../../libs/theme';
import { SignInArtwork } from './SignInArtwork';
import { SignInForm } from './SignInForm';

export function SignInScreen() {
  const { t } = useTranslation('auth');
  const styles = useStyles();
  const hasPendingShare = useHasPendingShare();
  const scrollView = useRef<ScrollView>(null);

  // The form is at the end of the content, where the keyboard would cover it.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      scrollView.current?.scrollToEnd(),
    );
    return () => subscription.remove();
  }, []);

  return (
    <Screen fullBleed>
      <ScrollView
        ref={scrollView}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <SignInArtwork />
        <View style={styles.panel}>
          <View style={styles.brand}>
            <Logo size={36} />
            <Text variant="display" role="heading">
              Wishfall
            </Text>
          </View>
          <Text color="textSecondary">
            {t(hasPendingShare ? 'signIn.pendingShare' : 'signIn.tagline')}
          </Text>
          <SignInForm />
        </View>
      </ScrollView>
    </Screen>
  );
}

const useStyles = createStyles(colors => ({
  content: { flexGrow: 1 },
  panel: {
    gap: spacing.md,
    marginTop: -radii.sheet,
    paddingTop: spacing.xl,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
  },
  brand: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
}));
