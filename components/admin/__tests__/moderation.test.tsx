import { fireEvent, screen } from '@testing-library/react-native';

import type { QueuedReport, ReportQueueItem, Restriction } from '@/api/generated';
import ReportQueueRoute from '@/app/admin/reports';
import RestrictionsRoute from '@/app/admin/restrictions';
import { createRestArea, createUser, getMinutesAgo } from '@/testing/fixtures';
import { pressButton, pressRadio } from '@/testing/queries';
import { renderRoute } from '@/testing/router';
import { createTestRuntime, stubApi } from '@/testing/runtime';

const ROUTES = { reports: ReportQueueRoute, restrictions: RestrictionsRoute };
const AUTHOR = { id: 'author-1', nickname: 'tyre_deals', avatarUrl: null };
const TEXT = 'Cheap wheels tonight';

function createReport(nickname: string, overrides: Partial<QueuedReport> = {}): QueuedReport {
  const reporter = { id: `id-${nickname}`, nickname, avatarUrl: null };
  return { id: nickname, reason: 'spam', note: '', text: TEXT, reporter, createdAt: getMinutesAgo(3), ...overrides };
}

async function renderAdminRoute(
  href: string,
  overrides: Partial<ReportQueueItem> = {},
  restrictions: Restriction[] = [],
) {
  const item: ReportQueueItem = {
    targetType: 'post',
    targetId: 'target-1',
    postId: 'post-1',
    restAreaId: 'daikoku',
    author: AUTHOR,
    text: TEXT,
    photoUrl: null,
    thumbnailUrl: null,
    congestion: null,
    openState: null,
    state: 'visible',
    createdAt: getMinutesAgo(14),
    reports: [createReport('Sho')],
    ...overrides,
  };
  const runtime = createTestRuntime({ user: createUser({ role: 'admin' }), restAreas: [createRestArea()] });
  stubApi(runtime, 'listReportQueue', { items: [item], totalCount: 1 });
  stubApi(runtime, 'listRestrictions', { restrictions });
  renderRoute(href, ROUTES, runtime);
  await screen.findByText(href === '/reports' ? TEXT : AUTHOR.nickname);
  return runtime;
}

it('explains the page to a member without a request', () => {
  const runtime = createTestRuntime({ user: createUser() });

  renderRoute('/reports', ROUTES, runtime);

  expect(screen.getByText('Administrators only')).toBeOnTheScreen();
  expect(runtime.api.listReportQueue).not.toHaveBeenCalled();
});

it('lists the most frequent reason first', async () => {
  const reports = [
    createReport('Sho'),
    createReport('Yui', { reason: 'other' }),
    createReport('Ren', { reason: 'other' }),
  ];

  await renderAdminRoute('/reports', { reports });

  expect(screen.getByText('Other 2 · Spam 1')).toBeOnTheScreen();
});

it('marks an auto-hidden post', async () => {
  await renderAdminRoute('/reports', { state: 'underReview' });

  expect(screen.getByText('Auto-hidden')).toBeOnTheScreen();
});

it('marks a post whose author is restricted', async () => {
  await renderAdminRoute('/reports', {}, [{ user: AUTHOR, restrictedUntil: null }]);

  expect(await screen.findByText('Author restricted')).toBeOnTheScreen();
});

it('shows the text that a later reporter saw after an edit', async () => {
  await renderAdminRoute('/reports', { reports: [createReport('Sho'), createReport('Yui', { text: 'Call me' })] });

  await pressButton('Reporters');

  expect(screen.getAllByText(/It then read/)).toHaveLength(1);
  expect(screen.getByText('It then read: “Call me”')).toBeOnTheScreen();
});

it('offers no Restrict for a deleted author', async () => {
  await renderAdminRoute('/reports', { author: null });

  expect(screen.queryByRole('button', { name: /Restrict/ })).toBeNull();
});

it.each([
  ['Dismiss', 'Dismiss reports', 'post', 'dismissReports'],
  ['Delete post', 'Delete post', 'post', 'removeReportedContent'],
  ['Delete comment', 'Delete comment', 'comment', 'removeReportedContent'],
] as const)('takes an item off the queue after %s is confirmed', async (label, confirmLabel, targetType, operation) => {
  const runtime = await renderAdminRoute('/reports', { targetType });
  const sendAction = stubApi(runtime, operation, undefined);
  stubApi(runtime, 'listReportQueue', { items: [], totalCount: 0 });

  await pressButton(label);
  await pressButton(confirmLabel);

  expect(await screen.findByText('All clear')).toBeOnTheScreen();
  expect(sendAction).toHaveBeenCalledWith({ path: { targetType, targetId: 'target-1' } });
});

it.each([
  ['1 day', 'Restrict for 1 day', 1],
  ['7 days', 'Restrict for 7 days', 7],
  ['30 days', 'Restrict for 30 days', 30],
  ['Permanent', 'Restrict permanently', null],
])('restricts the author with the option %s', async (option, confirmLabel, durationDays) => {
  const restrictUser = stubApi(await renderAdminRoute('/reports'), 'restrictUser', undefined);

  await pressButton('Restrict tyre_deals');
  await pressRadio(option);
  await pressButton(confirmLabel);

  await screen.findByText('tyre_deals is restricted');
  expect(restrictUser).toHaveBeenCalledWith({
    path: { id: AUTHOR.id },
    body: { durationDays, removeRecentPosts: false },
  });
});

it('says which restriction a new one would replace', async () => {
  await renderAdminRoute('/reports', {}, [{ user: AUTHOR, restrictedUntil: null }]);
  await screen.findByText('Author restricted');

  await pressButton('Restrict tyre_deals');

  expect(screen.getByText('This replaces their current restriction (Permanent).')).toBeOnTheScreen();
});

it('restricts a reporter and removes their recent posts', async () => {
  const restrictUser = stubApi(await renderAdminRoute('/reports'), 'restrictUser', undefined);

  await pressButton('Reporters');
  await pressButton('Restrict Sho');
  fireEvent.press(screen.getByRole('switch'));
  await pressButton('Restrict for 1 day');

  await screen.findByText('Sho is restricted');
  expect(restrictUser).toHaveBeenCalledWith({
    path: { id: 'id-Sho' },
    body: { durationDays: 1, removeRecentPosts: true },
  });
});

it('shows the end of a restriction in Japan time', async () => {
  await renderAdminRoute('/restrictions', {}, [{ user: AUTHOR, restrictedUntil: '2099-01-01T15:30:00.000Z' }]);

  expect(screen.getByText('Until 2 Jan 2099 00:30')).toBeOnTheScreen();
});

it('takes a lifted restriction off the list', async () => {
  const runtime = await renderAdminRoute('/restrictions', {}, [{ user: AUTHOR, restrictedUntil: null }]);
  stubApi(runtime, 'liftRestriction', undefined);
  stubApi(runtime, 'listRestrictions', { restrictions: [] });

  await pressButton('Lift the restriction on tyre_deals');
  await pressButton('Lift');

  expect(await screen.findByText('No one is restricted')).toBeOnTheScreen();
});
