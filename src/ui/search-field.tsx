import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useRef, type ReactNode } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { Icon } from './icon';
import { IconButton } from './icon-button';
import { radius, size, space, themedStyles, typography } from './theme';
import { useInputColors } from './use-input-colors';

interface SearchFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, ...props }: SearchFieldProps): ReactNode {
  const styles = useStyles();
  const inputColors = useInputColors();
  const input = useRef<TextInput>(null);

  function clear(): void {
    props.onChangeText('');
    input.current?.focus();
  }

  return (
    <View style={styles.field}>
      <View style={styles.icon}>
        <Icon of={Search} size={18} color="quiet" />
      </View>
      <TextInput
        ref={input}
        role="searchbox"
        aria-label={label}
        placeholder={label}
        {...inputColors}
        enterKeyHint="search"
        autoCapitalize="none"
        autoCorrect={false}
        {...props}
        style={styles.input}
      />
      {props.value !== '' && (
        <IconButton
          label="Clear search"
          icon={X}
          color="quiet"
          onPress={clear}
          style={styles.clear}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  field: { justifyContent: 'center', borderRadius: radius.control, backgroundColor: colors.fill },
  icon: {
    position: 'absolute',
    width: size.target - space.xs,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  clear: { position: 'absolute', right: 0 },
  input: {
    minHeight: size.target,
    paddingLeft: size.target - space.xs,
    paddingRight: size.target,
    borderRadius: radius.control,
    color: colors.ink,
    fontSize: typography.body.fontSize,
  },
}));
