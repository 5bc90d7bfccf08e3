import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components';
import { spacing } from '../../libs/theme';
import { usePlatform, type SignInShortcut } from '../../services/platform';

type SignInShortcutsProps = {
  disabled: boolean;
  onSelect: (shortcut: SignInShortcut) => void;
};

export function SignInShortcuts({ disabled, onSelect }: SignInShortcutsProps) {
  const { signInShortcuts = [] } = usePlatform();

  return (
    <View style={styles.row}>
      {signInShortcuts.map(shortcut => (
        <Chip
          key={shortcut.email}
          label={shortcut.label}
          icon="person-outline"
          disabled={disabled}
          onPress={() => onSelect(shortcut)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: spacing.sm },
});
