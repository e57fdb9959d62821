import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { matches, shownControl, shownTexts } from './shown';

/** Taps the control with this label or text. Where several match, the one drawn on top. */
export async function tap(name) {
  await fireEventAsync.press(await waitFor(() => controlNamed(name)));
}

function controlNamed(name) {
  const control = shownControl(name);
  if (!control) throw new Error(`Nothing on the screen has the label or text: ${name}`);
  return control;
}

/** Taps each in turn, as on the way to a screen. */
export async function tapThrough(...names) {
  for (const name of names) await tap(name);
}

/** Types into a field, and leaves it. */
export async function fill(label, text) {
  const input = await screen.findByLabelText(label);
  await fireEventAsync.changeText(input, text);
  await fireEventAsync(input, 'blur', { nativeEvent: {} });
}

export async function toggle(label) {
  const control = await screen.findByLabelText(label);
  await fireEventAsync(control, 'valueChange', !(control.props.value ?? control.props.on));
}

export async function pickDay(label, day) {
  await tap(label);
  await fireEventAsync.changeText(screen.getByLabelText('Date picker'), day);
}

export function goOffline(phone) {
  return act(async () => phone.setConnected(false));
}

export function goOnline(phone) {
  return act(async () => phone.setConnected(true));
}

/** Waits until the text is on the screen, and fails if it never is. */
export function see(text) {
  return waitFor(() => {
    const shown = shownTexts();
    if (shown.some((each) => matches(each, text))) return;
    throw new Error(`Not on the screen: ${text}\nIt shows: ${shown.join(' | ')}`);
  });
}

/** Waits until the text has left the screen, and fails if it never does. */
export function seeNo(text) {
  return waitFor(() => expect(shownTexts().filter((each) => matches(each, text))).toEqual([]));
}
