import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../libs/theme';
import { IconButton } from './IconButton';
import { Logo } from './Logo';
import { Text } from './Text';

type HeaderProps = { title?: string; leading?: 'back' | 'close' | 'logo'; trailing?: ReactNode };

export function Header({ title, leading = 'back', trailing }: HeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [trailingWidth, setTrailingWidth] = useState(0);

  return (
    <View style={styles.header}>
      {/* Mirroring the trailing width centres the title; a long title takes this space first. */}
      <View style={[styles.leading, { flexBasis: trailingWidth }]}>
        {leading === 'logo' ? (
          <View style={styles.logo}>
            <Logo />
          </View>
        ) : (
          <IconButton
            icon={leading === 'back' ? 'chevron-back' : 'close'}
            label={t(`actions.${leading}`)}
            onPress={() => navigation.goBack()}
          />
        )}
      </View>
      {title ? (
        <Text variant="header" role="heading" numberOfLines={1} style={styles.title}>
          {title}
        </Text>
      ) : null}
      <View style={styles.trailing}>
        <View
          style={styles.actions}
          onLayout={event => setTrailingWidth(event.nativeEvent.layout.width)}
        >
          {trailing}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
  },
  // The factor is this large because a title that shrinks by a fraction of a pixel is truncated.
  leading: { flexGrow: 1, flexShrink: 100_000, minWidth: sizes.touchTarget },
  logo: { paddingLeft: spacing.sm },
  title: { flexShrink: 1 },
  trailing: { flexGrow: 1, alignItems: 'flex-end' },
  actions: { minWidth: sizes.touchTarget, flexDirection: 'row', alignItems: 'center' },
});
