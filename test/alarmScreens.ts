import { fireEvent, screen } from '@testing-library/react-native';

import type { FakeServices } from '@/dev/FakeServices';
import type { Alarm } from '@/domain/alarms/alarm';
import { ALARMS_COLLECTION } from '@/store/alarms/collections';

import { createDevice } from './device';
import { seedFaceProfile } from './faces';
import { advanceTime, pressControl, renderApp } from './renderApp';

/** Launches on Monday 2027-01-11 at 06:00 and opens the editor through the Home control `controlName`. */
export async function openEditor(
  prepareDevice?: (device: FakeServices) => unknown,
  controlName = 'Add alarm',
) {
  const device = createDevice();
  seedFaceProfile(device);
  prepareDevice?.(device);
  await renderApp(device);
  await pressControl(controlName);
  return device;
}

export async function typeText(fieldName: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(fieldName), text);
  await advanceTime();
}

/** Performs an action as a screen reader does, which is only if `control` declares it. */
export async function performAccessibilityAction(
  control: ReturnType<typeof screen.getByRole>,
  actionName: string,
) {
  expect(control.props.accessibilityActions).toContainEqual(expect.objectContaining({ name: actionName }));
  fireEvent(control, 'accessibilityAction', { nativeEvent: { actionName } });
  await advanceTime();
}

export function listStoredAlarms(device: FakeServices): Alarm[] {
  const text = device.storage.values.get(ALARMS_COLLECTION.key);
  return text ? JSON.parse(text).records : [];
}
