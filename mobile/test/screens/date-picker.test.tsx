/** @jest-environment @feenote/mobile/test/support/zone-environment.js */
import DateTimePicker from '@react-native-community/datetimepicker';
import { fireEventAsync, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { DatePicker } from '@/device/expo/DatePicker';

import { tap } from '../support/gestures';

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');

describe.each([
  ['America/Los_Angeles', '2027-01-31T23:30-08:00'],
  ['Europe/Berlin', '2027-01-31T00:15+01:00'],
])('in %s', (timeZone, instant) => {
  const onPick = jest.fn();
  const calendar = () => screen.UNSAFE_getByType(DateTimePicker);

  beforeEach(() => {
    globalThis.setTimeZone(timeZone);
    render(<DatePicker day="2027-01-07" onPick={onPick} onCancel={jest.fn()} />);
  });

  test('the calendar opens on the form’s day', () => {
    expect(calendar().props.value.toLocaleDateString('en-US', { timeZone })).toBe('1/7/2027');
  });

  test('January 31, picked near midnight, stays January 31', async () => {
    await fireEventAsync(calendar(), 'valueChange', {}, new Date(instant));
    if (Platform.OS === 'ios') await tap('Done');

    expect(onPick).toHaveBeenCalledWith('2027-01-31');
  });
});
