import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { createRestArea, createUser } from '@/testing/fixtures';
import { createFreeCalendar, createPrediction, createPremiumCalendar, parseHourly } from '@/testing/predictionFixtures';
import { createTestRuntime, renderWithRuntime, stubApi } from '@/testing/runtime';

import { CalendarScreen } from '../CalendarScreen';

const TODAY = '2027-01-09';
const subscriber = createUser({ subscriptionActive: true });

function setJapanTime(runtime, dateTime) {
  act(() => runtime.clockStore.setState({ nowMs: Date.parse(`${dateTime}:00+09:00`) }));
}

async function renderCalendar(calendar, user?) {
  const runtime = createTestRuntime({ user });
  setJapanTime(runtime, `${TODAY}T20:14`);
  stubApi(runtime, 'getPredictions', calendar);
  renderWithRuntime(<CalendarScreen restArea={createRestArea()} />, runtime);
  await screen.findByText('January 2027');
  return runtime;
}

function queryDays() {
  return screen.queryAllByRole('button', { name: /\d (January|February)/ });
}

describe('without premium', () => {
  it('offers today only, with the unlock prompt', async () => {
    await renderCalendar(createFreeCalendar(TODAY));

    expect(queryDays()).toEqual([screen.getByLabelText('Today, Sat 9 January, up to Full')]);
    expect(screen.getByRole('button', { name: 'Unlock with Premium' })).toBeOnTheScreen();
  });

  it('loads the new day after midnight in Japan', async () => {
    jest.useFakeTimers();
    const runtime = await renderCalendar(createFreeCalendar(TODAY));
    stubApi(runtime, 'getPredictions', createFreeCalendar('2027-01-10'));

    setJapanTime(runtime, '2027-01-10T00:00');

    expect(await screen.findByText('Sun 10 January', {}, { timeout: 5000 })).toBeOnTheScreen();
  });

  afterEach(() => jest.useRealTimers());
});

describe('with premium', () => {
  it('offers 30 days across two months', async () => {
    await renderCalendar(createPremiumCalendar(TODAY), subscriber);
    const januaryDayCount = queryDays().length;

    fireEvent.press(screen.getByLabelText('Next month'));

    expect([januaryDayCount, queryDays().length]).toEqual([23, 7]);
  });

  it('shows the holiday of a tapped day', async () => {
    const holiday = createPrediction('2027-01-11', { isHoliday: true, holidayNameEn: 'Coming of Age Day' });
    await renderCalendar(createPremiumCalendar(TODAY, { predictions: [createPrediction(TODAY), holiday] }), subscriber);

    fireEvent.press(screen.getByLabelText('Mon 11 January, Holiday, up to Full'));

    expect(screen.getByText('Coming of Age Day · estimated as a Sunday')).toBeOnTheScreen();
  });

  it("shows the closure history of the tapped day's weekday only", async () => {
    const closureHistory = [
      { weekday: 5, closedDayCount: 3, observedDayCount: 8, medianTime: '21:00' },
      { weekday: 6, closedDayCount: 6, observedDayCount: 8, medianTime: '20:30' },
    ];
    await renderCalendar(createPremiumCalendar(TODAY, { closureHistory }), subscriber);

    fireEvent.press(screen.getByLabelText(/Fri 15 January/));

    expect(screen.getByText(/^Reported closed/)).toHaveTextContent(
      'Reported closed on 3 of the last 8 Fridays, usually from about 21:00',
    );
  });

  it('locks the cached days when a pass runs out', async () => {
    const passHolder = createUser({ premiumUntil: '2027-01-09T20:15:00+09:00' });
    const runtime = await renderCalendar(createPremiumCalendar(TODAY), passHolder);
    fireEvent.press(screen.getByLabelText(/Fri 15 January/));

    setJapanTime(runtime, `${TODAY}T20:15`);

    expect(queryDays()).toHaveLength(1);
    expect(screen.getByText('Sat 9 January')).toBeOnTheScreen();
  });

  it('locks the cached days when the subscription ends', async () => {
    const runtime = await renderCalendar(createPremiumCalendar(TODAY), subscriber);

    act(() => runtime.sessionActions.applyUser(createUser()));

    expect(queryDays()).toHaveLength(1);
  });

  it('advances today at midnight without a request', async () => {
    const runtime = await renderCalendar(createPremiumCalendar(TODAY), subscriber);

    setJapanTime(runtime, '2027-01-10T00:00');

    expect(queryDays()[0]).toHaveAccessibleName('Today, Sun 10 January, up to Full');
  });
});

describe('the hourly chart', () => {
  const getChart = () => screen.getByRole('adjustable', { name: 'Estimate by hour' });

  beforeEach(() => renderCalendar(createFreeCalendar(TODAY)));

  it('starts at the current hour', () => {
    expect(getChart()).toHaveAccessibilityValue({ text: '20:00–21:00, Full' });
  });

  it('selects the hour under a tap', () => {
    fireEvent(getChart(), 'layout', { nativeEvent: { layout: { width: 240 } } });

    act(() => fireGestureHandler(getByGestureTestId('hourly-chart-tap'), [{ state: State.ACTIVE, x: 115 }]));

    expect(getChart()).toHaveAccessibilityValue({ text: '11:00–12:00, No data' });
  });

  it('stops at the last hour when a screen reader increments it', () => {
    for (let count = 0; count < 5; count += 1) {
      fireEvent(getChart(), 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
    }

    expect(getChart()).toHaveAccessibilityValue({ text: '23:00–24:00, Crowded' });
  });
});

it('draws no chart for a day without data', async () => {
  const prediction = createPrediction(TODAY, { hourly: parseHourly('-'.repeat(24)), peakLevel: null });
  await renderCalendar(createFreeCalendar(TODAY, { predictions: [prediction] }));

  expect(screen.getByText('No data')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Estimate by hour')).toBeNull();
});

it('loads the calendar on Retry after a failure', async () => {
  const runtime = createTestRuntime();
  setJapanTime(runtime, `${TODAY}T20:14`);
  renderWithRuntime(<CalendarScreen restArea={createRestArea()} />, runtime);
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  stubApi(runtime, 'getPredictions', createFreeCalendar(TODAY));

  fireEvent.press(retryButton);

  expect(await screen.findByText('January 2027')).toBeOnTheScreen();
});
