import axios, { AxiosError } from 'axios';

import { openBrowserStorage } from './browser-storage';

const LABELS = {
  airplaneMode: 'Airplane mode',
  cameraRefused: 'Refuse the camera',
  calendarRefused: 'Refuse the calendar',
  notificationsRefused: 'Refuse notifications',
};
type Switch = keyof typeof LABELS;

// Stored, so that a reload stands for restarting the app on a phone that is still offline.
const positions = openBrowserStorage('switches');

export const SWITCH_EVENT = 'preview-switch';

export function isOn(name: Switch): boolean {
  return positions.getString(name) === 'true';
}

/** Puts the phone's own settings beside its frame. Call it before the app makes its API client. */
export function addSwitches(): void {
  const panel = document.createElement('aside');
  panel.id = 'switches';
  panel.append('This phone', ...(Object.keys(LABELS) as Switch[]).map(checkboxFor));
  document.body.append(panel);

  const send = axios.getAdapter('xhr');
  axios.defaults.adapter = (request) =>
    isOn('airplaneMode') ? Promise.reject(new AxiosError('Airplane mode is on.')) : send(request);
}

function checkboxFor(name: Switch): HTMLElement {
  const checkbox = document.createElement('input');
  checkbox.type = 'checkbox';
  checkbox.checked = isOn(name);
  checkbox.addEventListener('change', () => {
    positions.set(name, String(checkbox.checked));
    window.dispatchEvent(new Event(SWITCH_EVENT));
  });

  const label = document.createElement('label');
  label.append(checkbox, LABELS[name]);
  return label;
}
