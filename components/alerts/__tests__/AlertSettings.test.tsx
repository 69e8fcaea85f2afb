import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { NetworkError } from '@/api/errors';
import { createFollow, stubAlertSettings } from '@/testing/alertFixtures';
import { createRestArea, createUser } from '@/testing/fixtures';
import { createTestRuntime, renderWithRuntime } from '@/testing/runtime';

import { AlertSettings } from '../AlertSettings';

const QUIET_HOURS = { quietStart: '22:00', quietEnd: '07:00' };
const FULL_SWITCH = 'Daikoku: Changes to Full or Closed';
const OPEN_SWITCH = 'Daikoku: Returns to Open';

const TimePicker = jest.fn(() => null);

async function renderSettings({ follows = [createFollow()], prefs = {}, push = { permission: 'granted' } } = {}) {
  const runtime = createTestRuntime({ user: createUser(), restAreas: [createRestArea()], services: { TimePicker } });
  runtime.pushStore.setState(push);
  const saved = stubAlertSettings(runtime, follows, prefs);
  renderWithRuntime(<AlertSettings />, runtime);
  await screen.findByText('Allow alerts');
  return { runtime, saved };
}

function getSwitch(name) {
  return screen.getByRole('switch', { name });
}

function pickTime(fieldName, time) {
  fireEvent.press(screen.getByRole('button', { name: fieldName }));
  act(() => TimePicker.mock.lastCall[0].onConfirm(time));
}

describe('toggles', () => {
  it('shows a change before the server has answered', async () => {
    const { runtime } = await renderSettings();
    runtime.api.followRestArea.mockReturnValueOnce(new Promise(() => {}));

    fireEvent.press(getSwitch(FULL_SWITCH));

    await waitFor(() => expect(getSwitch(FULL_SWITCH)).not.toBeChecked());
  });

  it('rolls back only the change that failed', async () => {
    const { runtime, saved } = await renderSettings();
    runtime.api.followRestArea.mockRejectedValueOnce(new NetworkError('timeout'));

    fireEvent.press(getSwitch(FULL_SWITCH));
    fireEvent.press(getSwitch(OPEN_SWITCH));

    await waitFor(() => expect(saved.follows[0].notifyOpen).toBe(false));
    await waitFor(() => expect(getSwitch(FULL_SWITCH)).toBeChecked());
    expect(getSwitch(OPEN_SWITCH)).not.toBeChecked();
  });

  it('saves both of two quick changes to the preferences', async () => {
    const { saved } = await renderSettings();

    fireEvent.press(getSwitch('Quiet hours'));
    fireEvent.press(getSwitch('Allow alerts'));

    await waitFor(() => expect(saved.prefs).toEqual({ enabled: false, ...QUIET_HOURS }));
  });

  it('disables the toggles while the master switch is off', async () => {
    await renderSettings({ prefs: { enabled: false } });

    expect(getSwitch(FULL_SWITCH)).toBeDisabled();
  });

  it('explains a paused follow', async () => {
    await renderSettings({ follows: [createFollow({ isPaused: true })] });

    expect(screen.getByText('Paused. Free members get alerts for 2 rest areas.')).toBeOnTheScreen();
  });
});

describe('quiet hours', () => {
  it('saves the picked time', async () => {
    const { saved } = await renderSettings({ prefs: QUIET_HOURS });

    pickTime('Until 07:00', '05:30');

    await waitFor(() => expect(saved.prefs).toMatchObject({ quietStart: '22:00', quietEnd: '05:30' }));
  });

  it('refuses a start that equals the end', async () => {
    await renderSettings({ prefs: QUIET_HOURS });

    pickTime('From 22:00', '07:00');

    expect(screen.getByText('Choose different start and end times.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'From 22:00' })).toBeOnTheScreen();
  });
});

describe('the permission banner', () => {
  it('links to the system settings after a denial', async () => {
    const { runtime } = await renderSettings({ push: { permission: 'denied' } });

    fireEvent.press(screen.getByRole('button', { name: 'Open settings' }));

    expect(runtime.services.systemSettings.open).toHaveBeenCalled();
  });

  it('offers the prompt on a new phone of a member who has follows', async () => {
    await renderSettings({ push: { permission: 'undetermined' } });

    expect(screen.getByText('Allow notifications to get alerts on this phone.')).toBeOnTheScreen();
  });

  it('is absent before the first follow', async () => {
    await renderSettings({ follows: [], push: { permission: 'undetermined' } });

    expect(screen.queryByText(/notifications/i)).toBeNull();
  });

  it('says when the phone could not be registered', async () => {
    const { runtime } = await renderSettings();
    runtime.services.pushGateway.getPermission = async () => 'granted';
    runtime.services.pushGateway.register = () => Promise.reject(new Error('no push service'));

    await act(() => expect(runtime.pushStore.getState().syncPushToken()).rejects.toThrow());

    expect(screen.getByText('This phone couldn’t be set up for alerts.')).toBeOnTheScreen();
  });
});
