import type { Day } from '@feenote/domain/days';
import type { DecimalMark } from '@feenote/domain/typing/read-number';
import type { ComponentType, ReactElement } from 'react';

import type { Appearance } from '@/theme/colors';

import type { DeviceCalendar, Reminders } from './schedule';

/** Everything that the app asks of the phone. An entry point builds one and hands it in. */
export interface Device {
  apiUrl: string;
  appVersion: string;
  region: Region;
  secrets: Secrets;
  openStorage: (id: string, encryptionKey?: string) => KeyValueStorage;
  /** Deletes the files of every store whose id starts with this, open or not. */
  eraseStorages: (idPrefix: string) => void;
  openFolder: (id: string) => Folder;
  eraseFolder: (id: string) => void;
  /** Removes cached images, and the files that were handed to the share sheet. */
  clearCaches: () => Promise<void>;
  randomBytes: (count: number) => Uint8Array;
  /** Reports each change of connection, until the returned function is called. */
  watchNetwork: (listener: (isConnected: boolean) => void) => () => void;
  /** Reports each return to the foreground, until the returned function is called. */
  watchForeground: (listener: () => void) => () => void;
  isInFront: () => boolean;
  /** Leaves no copy of the photo behind. Only the camera needs a permission. */
  pickPhoto: (source: PhotoSource) => Promise<PickedPhoto>;
  /** Opens the app's page in the phone's settings, where a permission can be given. */
  openSettings: () => Promise<void>;
  shareFile: (file: NamedFile) => Promise<void>;
  /** Opens the system's print dialog. Closing it without printing is no failure. */
  printPdf: (file: NamedFile) => Promise<void>;
  shareText: (text: string) => Promise<unknown>;
  /** Hands an address to whichever app takes it, such as the mail app or the dialer. */
  openLink: (url: string) => Promise<unknown>;
  /** Shows a page over the app, until it is closed or leads to `returnUrl`. */
  openBrowserSheet: (url: string, returnUrl: string) => Promise<unknown>;
  confirm: (question: Question) => Promise<boolean>;
  /** Makes the system's own dialogs, pickers and keyboard follow the app's appearance. */
  setAppearance: (appearance: Appearance) => void;
  calendar: DeviceCalendar;
  reminders: Reminders;
  DatePicker: ComponentType<DatePickerProps>;
  TimePicker: ComponentType<TimePickerProps>;
  WebView: ComponentType<WebViewProps>;
  DocumentView: ComponentType<DocumentViewProps>;
}

export interface Region {
  locale: string;
  decimalMark: DecimalMark;
  /** The day that a week starts on, from 0 for Sunday. */
  firstWeekday: number;
}

export interface Secrets {
  get: (name: string) => Promise<string | null>;
  set: (name: string, value: string) => Promise<void>;
  remove: (name: string) => Promise<void>;
}

export interface KeyValueStorage {
  getAllKeys: () => string[];
  getString: (key: string) => string | undefined;
  set: (key: string, value: string) => void;
  remove: (key: string) => void;
}

export type Bytes = Uint8Array<ArrayBuffer>;

/** Private files, by name, which the system never clears as it does a cache. */
export interface Folder {
  list: () => string[];
  read: (name: string) => Promise<Bytes | null>;
  write: (name: string, bytes: Bytes) => void;
  remove: (name: string) => void;
}

export type PhotoSource = 'camera' | 'library';

/** A compressed JPEG, or why there is none. */
export type PickedPhoto = Bytes | 'canceled' | 'denied';

export interface NamedFile {
  name: string;
  type: string;
  bytes: Bytes;
}

export interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

/** Opens when it mounts, and calls one of the two callbacks. */
export interface DatePickerProps {
  day: Day;
  onPick: (day: Day) => void;
  onCancel: () => void;
}

/** Opens when it mounts. Only the hour and minute of what it picks count. */
export interface TimePickerProps {
  time: Date;
  onPick: (time: Date) => void;
  onCancel: () => void;
}

/** Shows one page, which can run no script and lead nowhere. */
export interface DocumentViewProps {
  html: string;
  label: string;
}

/** Shows a site, and hands the files that it offers to the phone. */
export interface WebViewProps {
  url: string;
  /** Called before each page loads. Returns whether it may. */
  onNavigate: (url: string) => boolean;
  onDownloadFailure: () => void;
  renderLoading: () => ReactElement;
  renderFailure: (reload: () => void) => ReactElement;
}
