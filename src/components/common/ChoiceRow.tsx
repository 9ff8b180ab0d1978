import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTheme } from '../../styles/theme';
import { ListRow, type ListRowProps } from './ListRow';

interface ChoiceRowProps extends Pick<
  ListRowProps,
  'title' | 'detail' | 'icon' | 'trailing'
> {
  selected: boolean;
  onPress(): void;
  testID: string;
}

/** One of the rows of a `SettingsGroup` that is a choice. */
export function ChoiceRow({
  selected,
  ...rowProps
}: ChoiceRowProps): ReactElement {
  const { palette } = useTheme();
  return (
    <ListRow
      {...rowProps}
      toggle={{ role: 'radio', checked: selected }}
      mark={
        selected ? (
          <CircleCheck size={24} color={palette.accentText} />
        ) : (
          <Circle size={24} color={palette.idle} />
        )
      }
    />
  );
}
