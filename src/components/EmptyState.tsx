import { StyleSheet, View } from 'react-native';
import { useIsCompactScreen } from '../libs/hooks/useIsCompactScreen';
import { spacing } from '../libs/theme';
import { Button, type ButtonProps } from './Button';
import { CardFanArtwork, type CardFanIcons } from './CardFanArtwork';
import { Text } from './Text';

type EmptyStateProps = {
  icons: CardFanIcons;
  title: string;
  message: string;
  action?: ButtonProps;
};

export function EmptyState({ icons, title, message, action }: EmptyStateProps) {
  const isCompactScreen = useIsCompactScreen();
  return (
    <View style={styles.container}>
      <View style={isCompactScreen && styles.compactArtwork}>
        <CardFanArtwork icons={icons} />
      </View>
      <View style={styles.texts}>
        <Text variant="title" role="heading" align="center">
          {title}
        </Text>
        <Text variant="callout" color="textSecondary" align="center">
          {message}
        </Text>
      </View>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.lg,
    // More space below than above puts the group at the optical centre.
    paddingBottom: 72,
  },
  // The negative margin gives back the height that scaling frees.
  compactArtwork: { marginVertical: -spacing.xxl, transform: [{ scale: 0.65 }] },
  texts: { width: '100%', maxWidth: 300, gap: spacing.sm },
  action: { minWidth: 220 },
});
