import { randomBytes } from 'node:crypto';
import { inspect } from 'node:util';

import { photo } from '@feenote/dev/testing/builders';
import axios from 'axios';
import { TextInput, View } from 'react-native';

import { newSchedule } from './schedule';
import { server } from './server';
import { startSignal } from './signal';

const IN_FULL = { depth: null, maxArrayLength: null, maxStringLength: null };

// Nothing redirects the app, and axios is much quicker in Node when it need not follow.
axios.defaults.maxRedirects = 0;

const signals = [];
afterAll(() => signals.forEach((signal) => signal.stop()));

/** A phone in memory. What it stores outlives the app, so a test can kill and reopen that. */
export async function newPhone(overrides = {}) {
  const signal = await startSignal(server.url);
  signals.push(signal);
  const network = new Set();
  const foreground = new Set();
  const keychain = new Map();
  const stores = new Map();
  const folders = new Map();
  const { calendar, reminders, ...schedule } = newSchedule();

  const device = {
    apiUrl: signal.url,
    appVersion: '1.2.3',
    region: { locale: 'en-US', decimalMark: '.', firstWeekday: 0 },
    secrets: {
      get: jest.fn(async (name) => keychain.get(name) ?? null),
      set: async (name, value) => void keychain.set(name, value),
      remove: jest.fn(async (name) => void keychain.delete(name)),
    },
    openStorage: jest.fn((id, key) => openStorage(stores, `${id} ${key}`)),
    eraseStorages: jest.fn((idPrefix) => eraseStorages(stores, idPrefix)),
    openFolder: (id) => openFolder(folders, id),
    eraseFolder: jest.fn((id) => folders.delete(id)),
    clearCaches: jest.fn(async () => {}),
    randomBytes: (count) => Uint8Array.from(randomBytes(count)),
    watchNetwork: (listener) => listen(network, listener),
    watchForeground: (listener) => listen(foreground, listener),
    isInFront: () => true,
    pickPhoto: jest.fn(async () => photo()),
    openSettings: jest.fn(async () => {}),
    shareFile: jest.fn(async () => {}),
    printPdf: jest.fn(async () => {}),
    shareText: jest.fn(async () => {}),
    openLink: jest.fn(async () => {}),
    openBrowserSheet: jest.fn(async () => {}),
    confirm: jest.fn(async () => true),
    setAppearance: jest.fn(),
    calendar,
    reminders,
    DatePicker: ({ onPick }) => <TextInput aria-label="Date picker" onChangeText={onPick} />,
    TimePicker: ({ onPick }) => (
      <TextInput
        aria-label="Time picker"
        onChangeText={(time) => onPick(new Date(`2000-01-01T${time}`))}
      />
    ),
    WebView: (props) => <View aria-label="Web view" {...props} />,
    DocumentView: ({ label, html }) => <View aria-label={label} html={html} />,
    ...overrides,
  };

  function setConnected(isConnected) {
    signal.fate = () => (isConnected ? 'pass' : 'loseRequest');
    network.forEach((listener) => listener(isConnected));
  }

  const bringToFront = () => foreground.forEach((listener) => listener());
  const fileNames = () => [...folders.values()].flatMap((files) => [...files.keys()]);
  const loseFiles = () => folders.forEach((files) => files.clear());
  /** All that the phone holds, names included, as text to search. */
  const contents = () => inspect([keychain, stores, folders], IN_FULL);
  return {
    ...schedule,
    device,
    signal,
    keychain,
    stores,
    contents,
    fileNames,
    loseFiles,
    setConnected,
    bringToFront,
  };
}

function openStorage(stores, name) {
  if (!stores.has(name)) stores.set(name, new Map());
  const values = stores.get(name);
  return {
    getAllKeys: () => [...values.keys()],
    getString: (key) => values.get(key),
    set: (key, value) => values.set(key, value),
    remove: (key) => values.delete(key),
  };
}

function eraseStorages(stores, idPrefix) {
  for (const name of stores.keys()) {
    if (name.startsWith(idPrefix)) stores.delete(name);
  }
}

function openFolder(folders, id) {
  const { getAllKeys, getString, set, remove } = openStorage(folders, id);
  return { list: getAllKeys, read: async (name) => getString(name) ?? null, write: set, remove };
}

function listen(listeners, listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}
