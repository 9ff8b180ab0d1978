export async function locateNameIndex(): Promise<string> {
  return '/names.sqlite';
}
