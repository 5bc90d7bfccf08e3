import { useTranslation } from 'react-i18next';
import { createStyles, radii, spacing } from '../../libs/theme';
import { Icon } from '../Icon';
import { SwitchRow } from '../SwitchRow';

type SurpriseSwitchProps = {
  value: boolean;
  disabled?: boolean;
  onValueChange: (value: boolean) => void;
};

export function SurpriseSwitch(props: SurpriseSwitchProps) {
  const { t } = useTranslation('events');
  const styles = useStyles();
  const mode = props.value ? 'on' : 'off';

  return (
    <SwitchRow
      {...props}
      title={t(`surprise.${mode}.title`)}
      subtitle={t(`surprise.${mode}.message`)}
      leading={
        props.value ? (
          <Icon name="eye-off-outline" color="accentText" />
        ) : (
          <Icon name="eye-outline" color="textSecondary" />
        )
      }
      showDivider={false}
      style={[styles.card, props.value && styles.activeCard]}
    />
  );
}

const useStyles = createStyles(colors => ({
  card: {
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  activeCard: { backgroundColor: colors.accentSurface },
}));
