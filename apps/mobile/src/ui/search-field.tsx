import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import { IconButton } from './button';
import { Icon } from './icon';
import { Spinner } from './spinner';
import { TextField, type TextFieldProps } from './text-field';
import { MIN_TARGET_SIZE, SPACE } from './theme';
import { useIsLargeText } from './use-is-large-text';

interface SearchFieldProps extends Pick<
  TextFieldProps,
  'label' | 'placeholder' | 'maxLength' | 'onFocus'
> {
  value: string;
  onChangeText: (value: string) => void;
  isBusy?: boolean;
}

export function SearchField({ isBusy, ...props }: SearchFieldProps) {
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.container}>
      <TextField
        {...props}
        isLabelHidden
        placeholder={isLargeText ? 'Search' : (props.placeholder ?? props.label)}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={[styles.input, props.value !== '' && { paddingRight: MIN_TARGET_SIZE }]}
      />
      <View style={styles.icon}>
        {isBusy ? <Spinner label="Searching" /> : <Icon glyph={Search} colour="muted" size={20} />}
      </View>
      {props.value !== '' && (
        <View style={styles.clearButton}>
          <IconButton
            label="Clear search"
            icon={X}
            colour="muted"
            size={20}
            onPress={() => props.onChangeText('')}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'center' },
  input: { minHeight: MIN_TARGET_SIZE, paddingLeft: MIN_TARGET_SIZE },
  icon: { position: 'absolute', left: SPACE.lg, pointerEvents: 'none' },
  clearButton: { position: 'absolute', right: 0 },
});
