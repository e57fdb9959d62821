import { render, screen } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';

import { DeviceContext } from '@/device/useDevice';

import { fill, tap } from './gestures';
import { newPhone } from './phone';
import { signInOn } from './services';

const routes = getMockContext('./src/app');

export function launch(phone, location = '/') {
  render(
    <DeviceContext value={phone.device}>
      <ExpoRoot context={routes} location={location} />
    </DeviceContext>,
  );
}

export function killAndReopen(phone, location) {
  screen.unmount();
  launch(phone, location);
}

/** A phone on which this person has signed in and synced, with the app closed. */
export async function phoneOf(person, deviceOverrides) {
  const phone = await newPhone(deviceOverrides);
  const { session } = await signInOn(phone, person);
  session.close();
  return phone;
}

/** Opens the app on Home, signed in as this person. */
export async function openAs(person, deviceOverrides) {
  const phone = await phoneOf(person, deviceOverrides);
  launch(phone);
  await seeHome();
  return phone;
}

/**
 * Opens the app straight on one screen, signed in as this person. Name its tab, as in
 * `/(more)/tasks`, or the router takes the one in which the previous test ended.
 */
export async function openAt(person, location, deviceOverrides) {
  const phone = await phoneOf(person, deviceOverrides);
  launch(phone, location);
  return phone;
}

export async function signInAs({ email, password }) {
  await fill('E-mail', email);
  await fill('Password', password);
  await tap('Sign in');
}

export function seeHome() {
  return screen.findByText(/^Good (morning|afternoon|evening)/);
}
