import type { Device, NamedFile } from '@/device/device';

import { pickBrowserPhoto } from './browser-photos';
import { browserCalendar, browserReminders } from './browser-schedule';
import { eraseBrowserStorages, openBrowserFolder, openBrowserStorage } from './browser-storage';
import { BrowserDocumentView } from './BrowserDocumentView';
import { BrowserDatePicker, BrowserTimePicker } from './BrowserPickers';
import { BrowserWebView } from './BrowserWebView';
import { isOn, SWITCH_EVENT } from './switches';

const POP_UP_CHECK_MS = 250;

const secrets = openBrowserStorage('secrets');

/** What a browser can do in the phone's place. Nothing that it stores is encrypted. */
export const browserDevice: Device = {
  apiUrl: String(process.env.EXPO_PUBLIC_API_URL),
  appVersion: 'preview',
  region: {
    locale: navigator.language,
    decimalMark: (1.5).toLocaleString(navigator.language).includes(',') ? ',' : '.',
    firstWeekday: 0,
  },
  secrets: {
    get: (name) => Promise.resolve(secrets.getString(name) ?? null),
    set: (name, value) => Promise.resolve(secrets.set(name, value)),
    remove: (name) => Promise.resolve(secrets.remove(name)),
  },
  openStorage: openBrowserStorage,
  eraseStorages: eraseBrowserStorages,
  openFolder: openBrowserFolder,
  eraseFolder: eraseBrowserStorages,
  clearCaches: () => Promise.resolve(),
  randomBytes: (count) => crypto.getRandomValues(new Uint8Array(count)),
  watchNetwork: (listener) =>
    listenTo(['online', 'offline', SWITCH_EVENT], () =>
      listener(navigator.onLine && !isOn('airplaneMode')),
    ),
  watchForeground: (listener) => listenTo(['focus'], listener),
  isInFront: () => !document.hidden,
  pickPhoto: pickBrowserPhoto,
  openSettings: () => Promise.resolve(window.alert('Use the switches beside the phone.')),
  shareFile: download,
  printPdf: (file) => Promise.resolve(void window.open(addressOf(file))),
  shareText: (text) => Promise.resolve(window.prompt('Copy this to share it.', text)),
  openLink: (url) => Promise.resolve(window.open(url)),
  openBrowserSheet: openPopUp,
  confirm: ({ title, message }) => Promise.resolve(window.confirm(`${title}\n\n${message}`)),
  setAppearance: (appearance) => {
    document.documentElement.style.colorScheme =
      appearance === 'system' ? 'light dark' : appearance;
  },
  calendar: browserCalendar,
  reminders: browserReminders,
  DatePicker: BrowserDatePicker,
  TimePicker: BrowserTimePicker,
  WebView: BrowserWebView,
  DocumentView: BrowserDocumentView,
};

function listenTo(events: string[], listener: () => void): () => void {
  const listening = new AbortController();
  for (const event of events)
    window.addEventListener(event, listener, { signal: listening.signal });
  return () => listening.abort();
}

/** A browser cannot follow the link back into the app, so the window is closed by hand. */
async function openPopUp(url: string): Promise<void> {
  const popUp = window.open(url, 'browser-sheet', 'popup,width=420,height=720');
  while (popUp && !popUp.closed) {
    await new Promise((resolve) => setTimeout(resolve, POP_UP_CHECK_MS));
  }
}

function download(file: NamedFile): Promise<void> {
  const link = document.createElement('a');
  link.href = addressOf(file);
  link.download = file.name;
  link.click();
  return Promise.resolve();
}

function addressOf({ type, bytes }: NamedFile): string {
  return URL.createObjectURL(new Blob([bytes], { type }));
}
