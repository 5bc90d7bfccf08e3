import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { GiftCandidate } from '../../api';
import { Icon, Photo, Text, Touchable } from '../../components';
import { gridStyles } from '../../components/PhotoGrid';
import { useFormatters } from '../../libs/hooks/useFormatters';
import { createStyles, radii, shadows, spacing } from '../../libs/theme';
import { joinAccessibleName, joinMetadata } from '../../libs/utils/text';

const CHECKBOX_SIZE = 28;

type CandidateCardProps = { candidate: GiftCandidate; isSelected: boolean; onPress: () => void };

export function CandidateCard({ candidate, isSelected, onPress }: CandidateCardProps) {
  const { t } = useTranslation('events');
  const { formatPrice } = useFormatters();
  const styles = useStyles();
  const { title, price, currency, storeName, isInEvent, otherEventTitles } = candidate;

  const isChecked = isSelected || isInEvent;
  const metadata = joinMetadata([price && formatPrice(price, currency), storeName]);
  const otherEventsNote =
    otherEventTitles.length > 0 &&
    t('picker.inOtherEvents', { titles: otherEventTitles.join(', ') });
  const note = isInEvent ? t('picker.inThisEvent') : otherEventsNote;

  return (
    <Touchable
      role="checkbox"
      aria-label={joinAccessibleName([title, metadata, note])}
      aria-checked={isChecked}
      disabled={isInEvent}
      onPress={onPress}
      style={gridStyles.cell}
    >
      <View>
        <Photo photo={candidate.photo} storeName={storeName} style={gridStyles.photo} />
        {isSelected && <View style={[StyleSheet.absoluteFill, styles.selectionRing]} />}
        <View style={[styles.checkbox, isChecked && styles.checkedBox]}>
          {isChecked && <Icon name="checkmark" size={18} color="white" />}
        </View>
      </View>
      <View style={styles.texts}>
        <Text weight="medium" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="metadata" color="textSecondary" numberOfLines={1}>
          {metadata}
        </Text>
        {note && (
          <View style={styles.note}>
            <Icon name="gift" size={14} color="accentText" />
            <Text variant="caption" color="accentText" numberOfLines={2} style={styles.noteText}>
              {note}
            </Text>
          </View>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(colors => ({
  selectionRing: { borderRadius: radii.control, borderWidth: 3, borderColor: colors.brand },
  checkbox: {
    position: 'absolute',
    top: 10,
    right: 10,
    width: CHECKBOX_SIZE,
    height: CHECKBOX_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.white,
    backgroundColor: colors.backdrop,
    boxShadow: shadows.raised,
  },
  checkedBox: { backgroundColor: colors.brand },
  texts: { gap: 2 },
  note: { flexDirection: 'row', gap: spacing.xs },
  noteText: { flex: 1 },
}));
