import type { ReactElement } from 'react';
import { Switch } from 'react-native';
import { useTheme } from '../../styles/theme';
import { ListRow, type ListRowProps } from './ListRow';

interface SwitchRowProps extends Pick<
  ListRowProps,
  'title' | 'detail' | 'icon'
> {
  value: boolean;
  onChange(value: boolean): void;
  testID: string;
}

/** The whole row is the switch's target. */
export function SwitchRow({
  value,
  onChange,
  ...rowProps
}: SwitchRowProps): ReactElement {
  const { palette } = useTheme();
  return (
    <ListRow
      {...rowProps}
      toggle={{ role: 'switch', checked: value }}
      onPress={() => onChange(!value)}
      mark={
        <Switch
          value={value}
          onValueChange={onChange}
          trackColor={{ false: palette.idle, true: palette.primary }}
          thumbColor={value ? palette.secondary : 'white'}
        />
      }
    />
  );
}
