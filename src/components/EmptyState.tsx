import { StyleSheet, View } from 'react-native';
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
  return (
    <View style={styles.container}>
      <CardFanArtwork icons={icons} />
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
  texts: { width: '100%', maxWidth: 300, gap: spacing.sm },
  action: { minWidth: 220 },
});
