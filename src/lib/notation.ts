/** How a language writes what `Intl` on Hermes cannot. */
export interface Notation {
  hemispheres: Record<'N' | 'S' | 'E' | 'W', string>;
  /** "北緯45.9835°" rather than "45.9835° N". */
  hemisphereFirst: boolean;
  lengths: Record<'m' | 'km' | 'ft' | 'mi', string>;
  sizes: Record<'kB' | 'MB' | 'GB', string>;
}

const INTERNATIONAL: Notation = {
  hemispheres: { N: 'N', S: 'S', E: 'E', W: 'W' },
  hemisphereFirst: false,
  lengths: { m: 'm', km: 'km', ft: 'ft', mi: 'mi' },
  sizes: { kB: 'kB', MB: 'MB', GB: 'GB' },
};

const ROMANCE = { hemispheres: { N: 'N', S: 'S', E: 'E', W: 'O' } };

const DIFFERENCES: Partial<Record<string, Partial<Notation>>> = {
  de: { hemispheres: { N: 'N', S: 'S', E: 'O', W: 'W' } },
  es: ROMANCE,
  fr: { ...ROMANCE, sizes: { kB: 'ko', MB: 'Mo', GB: 'Go' } },
  it: ROMANCE,
  pt: { hemispheres: { N: 'N', S: 'S', E: 'L', W: 'O' } },
  nb: { hemispheres: { N: 'N', S: 'S', E: 'Ø', W: 'V' } },
  // Polish maps use the international letters. So do Slovene ones, where "S" for sever, north, would read as south.
  ru: {
    hemispheres: { N: 'С', S: 'Ю', E: 'В', W: 'З' },
    lengths: { m: 'м', km: 'км', ft: 'фт', mi: 'ми' },
    sizes: { kB: 'КБ', MB: 'МБ', GB: 'ГБ' },
  },
  ja: {
    hemispheres: { N: '北緯', S: '南緯', E: '東経', W: '西経' },
    hemisphereFirst: true,
  },
  ko: {
    hemispheres: { N: '북위', S: '남위', E: '동경', W: '서경' },
    hemisphereFirst: true,
  },
  zh: {
    hemispheres: { N: '北纬', S: '南纬', E: '东经', W: '西经' },
    hemisphereFirst: true,
  },
};

/** "de" for "de-CH". Every kind of Norwegian is read as Bokmål. */
export function baseLanguage(tag: string): string {
  const [base] = tag.split('-');
  return base === 'no' || base === 'nn' ? 'nb' : base;
}

export function notationOf(language: string): Notation {
  return { ...INTERNATIONAL, ...DIFFERENCES[baseLanguage(language)] };
}
