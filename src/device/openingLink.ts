import { Linking } from 'react-native';

/** The address that the app was opened with, which in a browser is the page's; or empty. */
export async function openingUrl(): Promise<string> {
  return (await Linking.getInitialURL().catch(() => null)) ?? '';
}
