import type { LucideIcon } from 'lucide-react-native';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps } from 'react-native';
import { themed, useTheme } from '../../styles/theme';
import { radius, space, textSize } from '../../styles/tokens';
import { AppText, MAX_FONT_SCALE } from './AppText';
import { IconButton } from './IconButton';

interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  value: string;
  onChangeText(text: string): void;
  testID: string;
  /** Stands in for the written label, which is then only spoken. */
  icon?: LucideIcon;
  error?: string | null;
}

export function TextField({
  label,
  icon: Icon,
  error,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const { palette, dark } = useTheme();
  const { t } = useTranslation();
  return (
    <View style={styles.field}>
      {!Icon && <AppText variant="label">{label}</AppText>}
      <View style={[styles.box, !!error && styles.refused]}>
        {Icon && <Icon size={20} color={palette.textSecondary} />}
        <TextInput
          aria-label={label}
          placeholderTextColor={palette.textSecondary}
          keyboardAppearance={dark ? 'dark' : 'light'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          disableFullscreenUI
          {...inputProps}
          style={styles.input}
        />
        {inputProps.value !== '' && (
          <IconButton
            icon={X}
            iconSize={18}
            label={t('clear')}
            testID={`clear-${inputProps.testID}`}
            onPress={() => inputProps.onChangeText('')}
          />
        )}
      </View>
      {!!error && (
        <AppText role="alert" variant="label" tone="danger">
          {error}
        </AppText>
      )}
    </View>
  );
}

const useStyles = themed(palette => ({
  field: { gap: space.s },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingStart: space.gutter,
    borderWidth: 1.5,
    borderColor: palette.primary,
    borderRadius: radius.control,
    backgroundColor: palette.surface,
  },
  refused: { borderColor: palette.dangerText },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    padding: 0,
    fontSize: textSize.body,
    color: palette.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));
