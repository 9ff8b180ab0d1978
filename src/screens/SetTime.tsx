import Calendar from 'lucide-react-native/icons/calendar';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../components/common/AppText';
import { ListRow } from '../components/common/ListRow';
import { PillButton } from '../components/common/PillButton';
import { ScreenFrame } from '../components/common/ScreenFrame';
import { GroupColumn, SettingsGroup } from '../components/common/SettingsGroup';
import { MoonGlyph } from '../components/sky/MoonGlyph';
import { useMoon } from '../components/sky/useMoon';
import { useLocality, useSetEpochMs } from '../components/sky/useViewTime';
import { usePanoramaHost } from '../context/PanoramaContext';
import { useSettings } from '../context/SettingsContext';
import { TimePicker } from '../device/timePicker';
import {
  epochOf,
  FIRST_WALL_MS,
  FIRST_YEAR,
  formatOffset,
  formatWall,
  LAST_WALL_MS,
  LAST_YEAR,
  wallOf,
} from '../lib/sky/localTime';
import { isUp } from '../lib/sky/skyState';
import { useAppNavigation } from '../navigation/routes';
import { useTheme } from '../styles/theme';
import { space } from '../styles/tokens';

/** Each choice applies at once, so going back loses nothing. */
export function SetTime(): ReactElement {
  const { t } = useTranslation('sky');
  const { palette, dark } = useTheme();
  const navigation = useAppNavigation();
  const { time } = usePanoramaHost();
  const { language } = useSettings().settings;
  const { eye, zone } = useLocality();
  const [openedMs] = useState(() => new Date().setSeconds(0, 0));
  const [trouble, setTrouble] = useState<'skipped' | 'outOfRange' | null>(null);
  const heldMs = useSetEpochMs();
  const epochMs = heldMs ?? openedMs;
  const { sky, phase } = useMoon(epochMs, eye);
  const wallMs = wallOf(epochMs, zone);
  const wallText = formatWall(wallMs, language);
  const zoneText = [
    zone.name?.replace(/_/g, ' '),
    formatOffset(wallMs - epochMs),
  ]
    .filter(Boolean)
    .join(', ');

  function choose(chosenWallMs: number): void {
    if (!(chosenWallMs >= FIRST_WALL_MS && chosenWallMs <= LAST_WALL_MS)) {
      return setTrouble('outOfRange');
    }
    const chosenMs = epochOf(chosenWallMs, zone);
    setTrouble(wallOf(chosenMs, zone) === chosenWallMs ? null : 'skipped');
    time.set(chosenMs);
  }

  return (
    <ScreenFrame title={t('time.title')} testID="set-time">
      <GroupColumn>
        <SettingsGroup
          title={t('time.field')}
          hint={t(heldMs === null ? 'time.followsClock' : 'time.held')}
        >
          <View style={styles.field}>
            <TimePicker
              wallMs={wallMs}
              onChange={choose}
              label={t('time.field')}
              language={language}
              dark={dark}
              colours={{
                accent: palette.accentText,
                border: palette.primary,
                text: palette.text,
              }}
              testID="time-field"
              renderOpener={open => (
                <PillButton
                  kind="secondary"
                  icon={Calendar}
                  label={wallText}
                  testID="time-field"
                  onPress={open}
                />
              )}
            />
            {trouble && (
              <AppText role="alert" variant="label" tone="danger">
                {trouble === 'skipped'
                  ? t('time.skipped', { time: wallText })
                  : t('time.outOfRange', {
                      first: FIRST_YEAR,
                      last: LAST_YEAR,
                    })}
              </AppText>
            )}
            <AppText variant="note" tone="secondary" testID="time-zone">
              {t(eye ? 'time.zone' : 'time.phoneZone', { zone: zoneText })}
            </AppText>
          </View>
          <ListRow
            title={phase}
            detail={
              eye ? t(isUp(sky.moon, eye.eleM) ? 'moon.up' : 'moon.down') : ''
            }
            mark={<MoonGlyph sky={sky} />}
            testID="moon-phase"
          />
        </SettingsGroup>
        <View style={styles.buttons}>
          <PillButton
            kind="secondary"
            label={t('time.now')}
            testID="time-now"
            style={styles.button}
            onPress={() => {
              time.set(null);
              navigation.goBack();
            }}
          />
          <PillButton
            label={t('time.done')}
            testID="time-done"
            disabled={trouble === 'outOfRange'}
            style={styles.button}
            onPress={() => navigation.goBack()}
          />
        </View>
      </GroupColumn>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  field: {
    alignItems: 'flex-start',
    gap: space.s,
    padding: space.m,
    paddingBottom: space.s,
  },
  buttons: { flexDirection: 'row', gap: space.m },
  button: { flex: 1 },
});
