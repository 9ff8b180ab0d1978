import type { TFunction } from 'i18next';
import { builtInSource } from '../../lib/imagery/sources';
import { hostOf } from '../../lib/imagery/template';
import type { TileSource } from '../../lib/records';

type Translate = TFunction<'imagery'>;

export function shownName(source: TileSource, t: Translate): string {
  const builtIn = builtInSource(source.id);
  return builtIn ? t(`builtIn.${builtIn.id}.name`) : source.name;
}

export function sourceDetail(source: TileSource, t: Translate): string {
  const builtIn = builtInSource(source.id);
  return builtIn
    ? t(`builtIn.${builtIn.id}.detail`)
    : hostOf(source.urlTemplate);
}

export function sourceCredit(source: TileSource, t: Translate): string {
  return (
    builtInSource(source.id)?.credit ??
    t('customCredit', { name: source.name, host: hostOf(source.urlTemplate) })
  );
}
