import { StyleSheet } from 'react-native';
import { Text } from '../../components';
import { spacing } from '../../libs/theme';

export function SectionHeading({ title }: { title: string }) {
  return (
    <Text variant="label" color="textSecondary" role="heading" style={styles.heading}>
      {title}
    </Text>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: spacing.xl },
});
