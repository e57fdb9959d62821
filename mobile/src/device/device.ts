import type { Day } from '@feenote/domain/days';
import type { DecimalMark } from '@feenote/domain/typing/read-number';
import type { ComponentType } from 'react';

import type { Appearance } from '@/theme/colors';

/** Everything that the app asks of the phone. An entry point builds one and hands it in. */
export interface Device {
  apiUrl: string;
  region: Region;
  secrets: Secrets;
  openStorage: (id: string, encryptionKey?: string) => KeyValueStorage;
  randomBytes: (count: number) => Uint8Array;
  /** Reports each change of connection, until the returned function is called. */
  watchNetwork: (listener: (isConnected: boolean) => void) => () => void;
  /** Reports each return to the foreground, until the returned function is called. */
  watchForeground: (listener: () => void) => () => void;
  shareFile: (file: NamedFile) => Promise<void>;
  /** Hands an address to whichever app takes it, such as the mail app or the dialer. */
  openLink: (url: string) => Promise<unknown>;
  confirm: (question: Question) => Promise<boolean>;
  /** Makes the system's own dialogs, pickers and keyboard follow the app's appearance. */
  setAppearance: (appearance: Appearance) => void;
  DatePicker: ComponentType<DatePickerProps>;
}

export interface Region {
  locale: string;
  decimalMark: DecimalMark;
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

export interface NamedFile {
  name: string;
  type: string;
  bytes: Uint8Array<ArrayBuffer>;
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
