import { act, fireEvent, screen } from '@testing-library/react-native';

import type { Post, RestArea } from '@/api/generated';
import { createPage } from '@/testing/chatFixtures';
import { createFullRestArea, createPost, createRestArea, createUser, getMinutesAgo } from '@/testing/fixtures';
import { createFreeCalendar } from '@/testing/predictionFixtures';
import { createTestRuntime, renderWithRuntime, stubApi } from '@/testing/runtime';

import { RestAreaScreen } from '../RestAreaScreen';

function renderScreen(restArea: RestArea, otherRestAreas: RestArea[] = []) {
  const runtime = createTestRuntime({ user: createUser(), restAreas: [restArea, ...otherRestAreas] });
  renderWithRuntime(<RestAreaScreen restArea={restArea} />, runtime);
  return runtime;
}

function createOpenRestArea(name: string, lat: number, ageMinutes = 5) {
  return createFullRestArea(ageMinutes, { id: name.toLowerCase(), name, lat, status: 'open' });
}

it('shows the number of reports behind the status', async () => {
  renderScreen(createFullRestArea(2, { reportCount: 3, oldestReportAt: getMinutesAgo(26) }));

  expect(await screen.findByText('3 reports in 30 min')).toBeOnTheScreen();
});

it('confirms the status with the value of the supporting report', async () => {
  const supportingReport = { congestion: 'empty', openState: null, createdAt: getMinutesAgo(2) } as const;
  const runtime = renderScreen(createFullRestArea(2, { status: 'open', supportingReport }));
  const createPostStub = stubApi(runtime, 'createPost', createPost());

  fireEvent.press(screen.getByRole('button', { name: 'Yes, still open' }));

  await screen.findByText(/You can report here again in 10 min/);
  expect(createPostStub.mock.calls[0][0].body).toMatchObject({ kind: 'status', congestion: 'empty' });
});

it('shows the last report when the status is Unknown', async () => {
  renderScreen(
    createRestArea({ lastReport: { congestion: null, openState: 'closed', createdAt: getMinutesAgo(190) } }),
  );

  expect(await screen.findByText('Last report: Closed, 3 h ago')).toBeOnTheScreen();
});

it('suggests the two nearest rest areas that are currently open', async () => {
  renderScreen(createFullRestArea(2), [
    createOpenRestArea('Farthest', 35.9),
    createOpenRestArea('Second', 35.7),
    createOpenRestArea('Nearest', 35.6),
    createOpenRestArea('Expired', 35.5, 90),
  ]);

  const names = await screen.findAllByText(/^(Farthest|Second|Nearest|Expired)$/);

  expect(names.map((name) => name.props.children)).toEqual(['Nearest', 'Second']);
});

it('suggests no alternative to a rest area that has space', async () => {
  renderScreen(createFullRestArea(2, { status: 'crowded' }), [createOpenRestArea('Nearest', 35.6)]);

  await screen.findByText('Still crowded?');

  expect(screen.queryByText('Open nearby')).not.toBeOnTheScreen();
});

it('warns beside the status around the usual time of a closure', async () => {
  const runtime = createTestRuntime();
  runtime.clockStore.setState({ nowMs: Date.parse('2027-01-09T20:00:00+09:00') });
  const closureHistory = [{ weekday: 6, closedDayCount: 6, observedDayCount: 8, medianTime: '20:30' }];
  stubApi(runtime, 'getPredictions', createFreeCalendar('2027-01-09', { closureHistory }));

  renderWithRuntime(<RestAreaScreen restArea={createRestArea()} />, runtime);

  expect(await screen.findByText('Often closed from about 20:30 on Saturdays')).toBeOnTheScreen();
});

it('shows a restriction in place of the one-tap confirmation', async () => {
  const runtime = renderScreen(createFullRestArea(2));

  await act(async () => runtime.sessionActions.applyUser(createUser({ isPermanentlyRestricted: true })));

  expect(screen.getByText('Your account is permanently restricted')).toBeOnTheScreen();
  expect(screen.queryByText('Still full?')).not.toBeOnTheScreen();
});

describe('the note behind the status', () => {
  const notedReport = createPost({ kind: 'status', congestion: 'full', text: 'Police at the gate' });

  async function renderWithPosts(posts: Post[]) {
    const runtime = renderScreen(createFullRestArea(2));
    await act(async () => runtime.postStore.getState().replaceRoom('daikoku', createPage(posts)));
  }

  it('is the newest report that has one', async () => {
    const laterFields = { createdAt: getMinutesAgo(1) };
    await renderWithPosts([
      notedReport,
      createPost({ ...laterFields, id: 'chat-message' }),
      createPost({ ...laterFields, id: 'report-without-note', kind: 'status', congestion: 'full', text: '' }),
    ]);

    expect(screen.getByRole('button', { name: 'Police at the gate' })).toHaveTextContent(/Full · 5 min ago · Kenta/);
  });

  it.each([
    ['no longer counts', { createdAt: getMinutesAgo(61) }],
    ['disagrees with the current status', { congestion: 'empty' }],
    ['is under review', { state: 'underReview', userId: createUser().id }],
  ] as const)('is left out when its report %s', async (_description, overrides) => {
    await renderWithPosts([{ ...notedReport, ...overrides }]);

    expect(screen.queryByText('Police at the gate')).not.toBeOnTheScreen();
  });
});
