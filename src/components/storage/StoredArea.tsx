import MapIcon from 'lucide-react-native/icons/map';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSettings } from '../../context/SettingsContext';
import { formatBytes } from '../../lib/format';
import type { Area } from '../../lib/records';
import { useTheme } from '../../styles/theme';
import { areaTitle } from '../areas/areaTitle';
import { statusText } from '../areas/failureText';
import { IconButton } from '../common/IconButton';
import { ListRow } from '../common/ListRow';

interface StoredAreaProps {
  area: Area;
  /** What deleting it would free, once known. */
  freeableBytes: number | undefined;
  disabled: boolean;
  onDelete(): void;
}

export function StoredArea({
  area,
  freeableBytes = area.bytesDone,
  disabled,
  onDelete,
}: StoredAreaProps): ReactElement {
  const { t } = useTranslation('map');
  const { t: tAreas } = useTranslation('areas');
  const { palette } = useTheme();
  const { language } = useSettings().settings;
  const title = areaTitle(t, area.id, area.name, language);
  const size = formatBytes(area.bytesDone, language);
  const own = formatBytes(freeableBytes, language);
  const facts = [
    freeableBytes < area.bytesDone && own !== size
      ? t('storage.sharedSize', { size, own })
      : size,
    area.status !== 'ready' && statusText(tAreas, area).title,
  ];
  return (
    <ListRow
      testID="stored-area"
      icon={MapIcon}
      title={title}
      detail={facts.filter(Boolean).join(' · ')}
      trailing={
        <IconButton
          testID="delete-area"
          icon={Trash}
          iconColor={palette.dangerText}
          label={t('storage.deleteSpoken', { area: title })}
          disabled={disabled}
          onPress={onDelete}
        />
      }
    />
  );
}
