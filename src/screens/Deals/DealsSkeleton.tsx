import { StyleSheet, View } from 'react-native';
import { Skeleton, SkeletonGroup } from '../../components';
import { spacing } from '../../libs/theme';
import { FEED_PHOTO_SIZE, PICK_PHOTO_SIZE } from './photoSizes';

const CARD_INDEXES = [0, 1, 2];

export function DealsSkeleton() {
  return (
    <SkeletonGroup style={styles.screen}>
      <Skeleton width={140} height={20} style={styles.heading} />
      <PickSkeletonRow />
      <Skeleton width={170} height={20} style={[styles.heading, styles.feedHeading]} />
      {CARD_INDEXES.map(index => (
        <View key={index} style={[styles.row, styles.feedCard]}>
          <Skeleton {...FEED_PHOTO_SIZE} />
          <View style={styles.feedTexts}>
            <SummarySkeleton />
          </View>
        </View>
      ))}
    </SkeletonGroup>
  );
}

export function PickSkeletonRow() {
  return (
    <View style={styles.row}>
      {CARD_INDEXES.map(index => (
        <View key={index} style={styles.lines}>
          <Skeleton {...PICK_PHOTO_SIZE} />
          <SummarySkeleton />
        </View>
      ))}
    </View>
  );
}

function SummarySkeleton() {
  return (
    <View style={styles.lines}>
      <Skeleton width="35%" height={10} />
      <Skeleton width="85%" height={14} />
      <Skeleton width="50%" height={14} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  heading: { marginHorizontal: spacing.lg, marginVertical: spacing.md },
  feedHeading: { marginTop: spacing.xxl },
  row: { flexDirection: 'row', gap: spacing.md, overflow: 'hidden', paddingHorizontal: spacing.lg },
  lines: { gap: spacing.sm },
  feedCard: { marginVertical: spacing.md / 2 },
  feedTexts: { flex: 1, justifyContent: 'center' },
});
