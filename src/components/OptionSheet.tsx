import { useRef } from 'react';
import { Icon, type IconName } from './Icon';
import { ListRow } from './ListRow';
import { Sheet, type SheetProps } from './Sheet';

type SheetOption = {
  label: string;
  onSelect: () => void;
  description?: string;
  icon?: IconName;
  /** Set it on every option of a single choice, and on none of a menu of actions. */
  selected?: boolean;
  destructive?: boolean;
  disabled?: boolean;
};

type OptionSheetProps = Pick<SheetProps, 'visible' | 'title' | 'onClose'> & {
  options: SheetOption[];
};

/** `onSelect` runs after the sheet has closed, so it can open a dialog or a modal screen. */
export function OptionSheet({ options, onClose, ...sheetProps }: OptionSheetProps) {
  const pressedOption = useRef<SheetOption | null>(null);

  const handlePress = (option: SheetOption) => {
    pressedOption.current = option;
    onClose();
  };

  const handleClosed = () => {
    pressedOption.current?.onSelect();
    pressedOption.current = null;
  };

  return (
    <Sheet {...sheetProps} onClose={onClose} onClosed={handleClosed}>
      {options.map((option, index) => (
        <ListRow
          key={option.label}
          title={option.label}
          subtitle={option.description}
          icon={option.icon}
          color={option.destructive ? 'danger' : 'text'}
          role={option.selected === undefined ? 'button' : 'radio'}
          aria-checked={option.selected}
          disabled={option.disabled}
          accessory={option.selected && <Icon name="checkmark" color="accentText" />}
          showDivider={index < options.length - 1}
          onPress={() => handlePress(option)}
        />
      ))}
    </Sheet>
  );
}
