import Constants from 'expo-constants';
import { getRandomValues } from 'expo-crypto';
import { openSettings, openURL } from 'expo-linking';
import { getCalendars, getLocales } from 'expo-localization';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Appearance, AppState, Share } from 'react-native';
import { z } from 'zod';

import type { Device, Region } from '../device';
import { calendar } from './calendar';
import { clearCaches } from './clear-caches';
import { confirm } from './confirm';
import { DatePicker } from './DatePicker';
import { DocumentView } from './DocumentView';
import { eraseFolder, openFolder } from './open-folder';
import { pickPhoto } from './pick-photo';
import { printPdf } from './print-pdf';
import { createReminders } from './reminders';
import { shareFile } from './share-file';
import { eraseStorages, openStorage, secrets } from './storage';
import { TimePicker } from './TimePicker';
import { watchForeground, watchNetwork } from './watchers';
import { WebView } from './WebView';

const configSchema = z.object({
  version: z.string(),
  extra: z.object({ apiUrl: z.url('Build the app with API_URL set to its server.') }),
});

export function createExpoDevice(): Device {
  const config = configSchema.parse(Constants.expoConfig);
  return {
    apiUrl: config.extra.apiUrl,
    appVersion: config.version,
    region: readRegion(),
    secrets,
    openStorage,
    eraseStorages,
    openFolder,
    eraseFolder,
    clearCaches,
    randomBytes: (count) => getRandomValues(new Uint8Array(count)),
    watchNetwork,
    watchForeground,
    isInFront: () => AppState.currentState === 'active',
    pickPhoto,
    openSettings,
    shareFile,
    printPdf,
    shareText: (message) => Share.share({ message }),
    openLink: openURL,
    openBrowserSheet: openAuthSessionAsync,
    confirm,
    setAppearance: (appearance) =>
      Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
    calendar,
    reminders: createReminders(),
    DatePicker,
    TimePicker,
    WebView,
    DocumentView,
  };
}

/** The app speaks English, with the dates and figures of the phone's region. */
function readRegion(): Region {
  const [{ regionCode, decimalSeparator }] = getLocales();
  const [{ firstWeekday }] = getCalendars();
  return {
    locale: `en-${regionCode ?? 'US'}`,
    decimalMark: decimalSeparator === ',' ? ',' : '.',
    // The system counts from 1 for Sunday.
    firstWeekday: (firstWeekday ?? 1) - 1,
  };
}
