import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { RequestError } from '@/api/errors';
import NewRestAreaRoute from '@/app/admin/new-rest-area';
import EditRestAreaRoute from '@/app/admin/rest-areas/[id]';
import { createUser } from '@/testing/fixtures';
import { fillField, pressButton } from '@/testing/queries';
import { renderRoute } from '@/testing/router';
import { createTestRuntime, stubApi, stubApiError } from '@/testing/runtime';

const FIELDS = {
  name: 'Yoyogi',
  nameJa: '代々木',
  nameKana: 'よよぎ',
  route: '',
  routeJa: '',
  lat: 35.6812,
  lng: 139.6983,
  officialUrl: null,
  active: true,
  sortOrder: 10,
};
const RECORD = { id: 'yoyogi', ...FIELDS };

function renderEditor(href: string) {
  const runtime = createTestRuntime({ user: createUser({ role: 'admin' }) });
  stubApi(runtime, 'listAllRestAreas', { restAreas: [RECORD] });
  renderRoute(href, { new: NewRestAreaRoute, 'edit/[id]': EditRestAreaRoute }, runtime);
  return runtime;
}

async function fillRequiredFields(id: string) {
  await fillField('English name', FIELDS.name);
  await fillField('Japanese name', FIELDS.nameJa);
  await fillField('Reading in kana', FIELDS.nameKana);
  await fillField('Latitude', '３５．６８１２');
  await fillField('Longitude', '１３９。６９８３');
  await fillField('ID for links (permanent)', id);
}

it('adds a rest area from full-width input, ordered last', async () => {
  const createRestArea = stubApi(renderEditor('/new'), 'createRestArea', RECORD);

  await fillRequiredFields('Ｙｏｙｏｇｉ－２');
  await pressButton('Save');

  await waitFor(() => expect(screen).toHavePathname('/'));
  expect(createRestArea).toHaveBeenCalledWith({ body: { ...FIELDS, id: 'yoyogi-2', sortOrder: 20 } });
});

it('deactivates a rest area and keeps its other fields', async () => {
  const updateRestArea = stubApi(renderEditor('/edit/yoyogi'), 'updateRestArea', RECORD);

  fireEvent.press(await screen.findByRole('switch', { name: 'Active' }));
  await pressButton('Save');

  await screen.findByText('Rest area saved');
  expect(updateRestArea).toHaveBeenCalledWith({ path: { id: 'yoyogi' }, body: { ...FIELDS, active: false } });
});

it.each([
  ['Japanese name', '\u3000', 'This can’t be blank.'],
  ['Latitude', '139.6983', /from −90 to 90/],
  ['Longitude', '', /from −180 to 180/],
  ['Order', '1.5', /a whole number/],
  ['Official page', 'shutoko.jp', /starts with https/],
])('refuses %s with the value %j', async (label, text, expectedMessage) => {
  const runtime = renderEditor('/edit/yoyogi');

  await fillField(label, text);
  await pressButton('Save');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(runtime.api.updateRestArea).not.toHaveBeenCalled();
});

it('ties the refusal of a taken id to the id field', async () => {
  const error = new RequestError({ code: 'REST_AREA_EXISTS', message: 'id yoyogi exists' });
  stubApiError(renderEditor('/new'), 'createRestArea', error);
  await fillRequiredFields('yoyogi');
  await pressButton('Save');
  await screen.findByText(/already exists/);

  await fillField('ID for links (permanent)', 'yoyogi-2');

  await waitFor(() => expect(screen.queryByText(/already exists/)).toBeNull());
});

it('shows Not found for an unknown id', async () => {
  renderEditor('/edit/nowhere');

  expect(await screen.findByText('Not found')).toBeOnTheScreen();
});
