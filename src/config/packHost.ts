import { TurboModuleRegistry, type TurboModule } from 'react-native';
import settings from './settings.json';

interface SourceCode extends TurboModule {
  getConstants(): { scriptURL: string | null };
}

/** Metro serves the local packs too, so a development build finds them wherever it found its code. */
function packsOnMetro(): string {
  const scriptUrl =
    TurboModuleRegistry.get<SourceCode>('SourceCode')?.getConstants().scriptURL;
  const origin = scriptUrl?.match(/^https?:\/\/[^/]+/)?.[0];
  return `${origin ?? 'http://localhost:8081'}/packs`;
}

export const PACK_HOST: string = __DEV__
  ? packsOnMetro()
  : settings.packHost.replace(/\/+$/, '');
