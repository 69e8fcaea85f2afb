import { screen } from '@testing-library/react-native';

import { createRestArea } from '@/testing/fixtures';
import { createFreeCalendar } from '@/testing/predictionFixtures';
import { createTestRuntime, renderWithRuntime, stubApi } from '@/testing/runtime';

import { TodayCard } from '../TodayCard';

function renderCard(calendar?) {
  const runtime = createTestRuntime();
  runtime.clockStore.setState({ nowMs: Date.parse('2027-01-10T02:00:00+09:00') });
  if (calendar) stubApi(runtime, 'getPredictions', calendar);
  renderWithRuntime(<TodayCard restArea={createRestArea()} />, runtime);
}

it('gives the busiest and the quietest hours as an estimate', async () => {
  renderCard(createFreeCalendar('2027-01-10'));

  expect(await screen.findByRole('button')).toHaveTextContent(/Estimate.*Busiest 20:00–23:00.*Quietest 3:00–7:00/);
});

it("shows Saturday's closure history before 06:00 on Sunday", async () => {
  const closureHistory = [{ weekday: 6, closedDayCount: 6, observedDayCount: 8, medianTime: '20:30' }];
  renderCard(createFreeCalendar('2027-01-10', { closureHistory }));

  expect(
    await screen.findByText('Reported closed on 6 of the last 8 Saturdays, usually from about 20:30'),
  ).toBeOnTheScreen();
});

it('says when the estimate could not be loaded', async () => {
  renderCard();

  expect(await screen.findByText('Couldn’t load today’s estimate.')).toBeOnTheScreen();
});
