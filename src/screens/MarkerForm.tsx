import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { AppText } from '../components/common/AppText';
import { PillButton } from '../components/common/PillButton';
import { ScreenFrame } from '../components/common/ScreenFrame';
import { GroupColumn } from '../components/common/SettingsGroup';
import { TextField } from '../components/common/TextField';
import { ColourChoice } from '../components/paths/ColourChoice';
import { useShareMarkers } from '../components/paths/useShareMarkers';
import { usePathLibrary } from '../context/PathsContext';
import { useSettings } from '../context/SettingsContext';
import { useLeaveGuard } from '../hooks/useLeaveGuard';
import { formatCoordinates, formatHeight } from '../lib/format';
import {
  MarkerNameSchema,
  MAX_MARKER_NAME,
  newMarker,
} from '../lib/paths/markers';
import type { Marker } from '../lib/records';
import type { RouteParams } from '../navigation/routes';

type MarkerFormProps = NativeStackScreenProps<RouteParams, 'MarkerForm'>;

interface MarkerFieldsProps {
  original: Marker;
  isNew: boolean;
}

function MarkerFields({ original, isNew }: MarkerFieldsProps): ReactElement {
  const { t } = useTranslation('paths');
  const { units, language } = useSettings().settings;
  const library = usePathLibrary();
  const share = useShareMarkers();
  const [name, setName] = useState(original.name);
  const [colour, setColour] = useState(original.colour);
  const [stage, setStage] = useState<
    'typing' | 'correcting' | 'saving' | 'notSaved'
  >('typing');
  const close = useLeaveGuard(
    name !== original.name || colour !== original.colour,
    {
      title: t('form.discardTitle'),
      confirmLabel: t('form.discard'),
      cancelLabel: t('form.keepEditing'),
    },
  );
  const checked = v.safeParse(MarkerNameSchema, name);
  const edited = checked.success && {
    ...original,
    name: checked.output,
    colour,
  };

  function nameError(): string | null {
    if (checked.issues?.[0].type === 'check') {
      return t('form.nameTooLong', { max: MAX_MARKER_NAME });
    }
    return checked.issues && stage !== 'typing' ? t('form.nameMissing') : null;
  }

  async function save(marker: Marker): Promise<void> {
    setStage('saving');
    try {
      await library.save([], [marker]);
      close();
    } catch {
      setStage('notSaved');
    }
  }

  return (
    <GroupColumn>
      <TextField
        label={t('form.name')}
        value={name}
        onChangeText={setName}
        error={nameError()}
        autoFocus={isNew}
        enterKeyHint="done"
        testID="marker-name"
      />
      <ColourChoice colour={colour} onChange={setColour} />
      <AppText selectable variant="note" tone="secondary">
        {formatCoordinates(original, language)}
        {original.eleM !== null &&
          ` · ${formatHeight(original.eleM, units, language)}`}
      </AppText>
      {stage === 'notSaved' && (
        <AppText role="alert" variant="label" tone="danger">
          {t('form.notSaved')}
        </AppText>
      )}
      <PillButton
        label={t('form.save')}
        disabled={stage === 'saving'}
        testID="save-marker"
        onPress={() => (edited ? save(edited) : setStage('correcting'))}
      />
      {!isNew && (
        <PillButton
          kind="secondary"
          icon={Share2}
          label={t('form.share')}
          testID="share-marker"
          onPress={() => (edited ? share([edited]) : setStage('correcting'))}
        />
      )}
    </GroupColumn>
  );
}

/** Adds a marker at a position, or edits a saved one. */
export function MarkerForm({
  route: { params },
}: MarkerFormProps): ReactElement {
  const { t } = useTranslation('paths');
  const library = usePathLibrary();
  const isNew = 'position' in params;
  const [original] = useState(() =>
    isNew
      ? newMarker(params.position, params.name ?? '')
      : library.markers.get().find(({ id }) => id === params.markerId),
  );
  return (
    <ScreenFrame
      testID="marker-form"
      title={t(isNew ? 'form.add' : 'form.edit')}
    >
      {original && <MarkerFields original={original} isNew={isNew} />}
    </ScreenFrame>
  );
}
