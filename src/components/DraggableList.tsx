import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { type AccessibilityActionEvent, Pressable, View } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList, {
  type ReorderableListProps,
  reorderItems,
  useReorderableDrag,
} from 'react-native-reorderable-list';
import { createStyles, sizes, spacing } from '../libs/theme';
import { Icon } from './Icon';

const HANDLE_COLUMN_WIDTH = sizes.touchTarget + spacing.lg;

type DraggableListProps<Row> = Omit<
  ReorderableListProps<Row>,
  'onReorder' | 'renderItem' | 'keyExtractor'
> & {
  /** Names a row in its drag handle's accessible label. */
  getRowName: (row: Row) => string;
  /** Must put `dragHandle` at the end of the row. */
  renderRow: (row: Row, dragHandle: ReactElement) => ReactElement;
  /** Receives every row in the new order. */
  onReorder: (rows: Row[]) => void;
  disabled?: boolean;
};

/** A list whose rows move by dragging a handle, or by the handle's screen reader actions. */
export function DraggableList<Row extends { id: string }>({
  data,
  getRowName,
  renderRow,
  onReorder,
  disabled = false,
  ...listProps
}: DraggableListProps<Row>) {
  const styles = useStyles();
  // A pan over the whole list would take touches from swipe back and from pull to refresh.
  const panGesture = useMemo(
    () => Gesture.Pan().hitSlop({ right: 0, width: HANDLE_COLUMN_WIDTH }),
    [],
  );

  const moveRow = (fromIndex: number, toIndex: number) => {
    if (toIndex >= 0 && toIndex < data.length) {
      onReorder(reorderItems(data, fromIndex, toIndex));
    }
  };

  return (
    <ReorderableList
      {...listProps}
      data={data}
      panGesture={panGesture}
      keyExtractor={row => row.id}
      onReorder={({ from, to }) => moveRow(from, to)}
      renderItem={({ item: row, index }) => (
        <View style={styles.row}>
          {renderRow(
            row,
            <DragHandle
              rowName={getRowName(row)}
              disabled={disabled}
              onMove={offset => moveRow(index, index + offset)}
            />,
          )}
        </View>
      )}
    />
  );
}

type DragHandleProps = { rowName: string; disabled: boolean; onMove: (offset: -1 | 1) => void };

function DragHandle({ rowName, disabled, onMove }: DragHandleProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const startDrag = useReorderableDrag();

  const moveActions = [
    { name: 'moveUp', label: t('reorder.moveUp') },
    { name: 'moveDown', label: t('reorder.moveDown') },
  ];
  const handleMoveAction = (event: AccessibilityActionEvent) =>
    onMove(event.nativeEvent.actionName === 'moveUp' ? -1 : 1);

  return (
    <Pressable
      role="button"
      aria-label={t('reorder.handle', { name: rowName })}
      disabled={disabled}
      accessibilityActions={disabled ? [] : moveActions}
      onAccessibilityAction={handleMoveAction}
      onPressIn={startDrag}
      style={styles.handle}
    >
      <Icon name="reorder-two-outline" color={disabled ? 'track' : 'textSecondary'} />
    </Pressable>
  );
}

const useStyles = createStyles(colors => ({
  // Opaque, so that a dragged row covers the rows it passes.
  row: { paddingHorizontal: spacing.lg, backgroundColor: colors.background },
  handle: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
}));
