import AsyncStorage from '@react-native-async-storage/async-storage';
import * as v from 'valibot';

const FORMAT_VERSION = 1;

/** Null where nothing is stored, or nothing that fits the schema. Never rejects. */
export async function loadPreference<Schema extends v.GenericSchema>(
  key: string,
  schema: Schema,
): Promise<v.InferOutput<Schema> | null> {
  try {
    const stored: unknown = JSON.parse((await AsyncStorage.getItem(key)) ?? '');
    const { value } = v.parse(
      v.object({ version: v.literal(FORMAT_VERSION), value: v.unknown() }),
      stored,
    );
    return v.parse(schema, value);
  } catch {
    return null;
  }
}

/** Resolves to whether the value was stored. Never rejects. */
export function savePreference(key: string, value: unknown): Promise<boolean> {
  return AsyncStorage.setItem(
    key,
    JSON.stringify({ version: FORMAT_VERSION, value }),
  ).then(
    () => true,
    () => false,
  );
}
