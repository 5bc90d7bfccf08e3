import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ItemDetail } from '../../api';
import { Icon, ListRow, Sheet, Text } from '../../components';
import { useFormatters } from '../../libs/hooks/useFormatters';
import { useIsOffline } from '../../libs/hooks/useIsOffline';
import { createStyles, radii } from '../../libs/theme';
import { TargetPriceForm } from './TargetPriceForm';

type TargetPriceRowProps = { item: ItemDetail; currentPrice: number };

export function TargetPriceRow({ item, currentPrice }: TargetPriceRowProps) {
  const { t } = useTranslation('item');
  const { formatPrice } = useFormatters();
  const styles = useStyles();
  const isOffline = useIsOffline();
  const [isEditing, setIsEditing] = useState(false);
  const closeSheet = () => setIsEditing(false);
  const { targetPrice, currency } = item;

  const describeProgress = () => {
    if (targetPrice === null) {
      return t('target.hint');
    }
    const remaining = currentPrice - Number(targetPrice);
    return remaining > 0
      ? t('target.remaining', { amount: formatPrice(remaining, currency) })
      : t('target.reached');
  };

  return (
    <View>
      <ListRow
        title={t('target.title')}
        subtitle={describeProgress()}
        leading={<Icon name="flag-outline" color="success" />}
        accessory={
          <Text weight="bold" color={targetPrice === null ? 'accentText' : 'success'}>
            {targetPrice === null ? t('target.unset') : formatPrice(targetPrice, currency)}
          </Text>
        }
        showChevron
        showDivider={false}
        disabled={isOffline}
        onPress={() => setIsEditing(true)}
        style={styles.row}
      />
      <Sheet visible={isEditing} title={t('target.title')} onClose={closeSheet}>
        <TargetPriceForm item={item} currentPrice={currentPrice} onSaved={closeSheet} />
      </Sheet>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  row: {
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.control,
  },
}));
