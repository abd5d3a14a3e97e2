import { screen } from '@testing-library/react-native';

import { buildEvacuationOrder } from '../../../../test/factories/evacuationOrders';
import { mockActiveOrders, mockPreviews } from '../../../../test/mockOrders';
import { pressButton, pressControl } from '../../../../test/pressControl';
import { renderRoute } from '../../../../test/render';
import { signInAsStaff } from '../../../../test/staffSession';

beforeEach(() => {
  signInAsStaff('editor');
  mockActiveOrders();
});

it('names each missing choice', async () => {
  await renderRoute({ name: 'StaffOrderEditor' });

  await pressButton('Review');

  expect(await screen.findByText('Choose a level.')).toBeVisible();
  expect(screen.getByText('Choose a hazard.')).toBeVisible();
  expect(screen.getByText('Choose at least one district.')).toBeVisible();
});

it('offers only the shelters that suit the hazard', async () => {
  await renderRoute({ name: 'StaffOrderEditor' });

  await pressControl('radio', 'Landslide');

  expect(screen.getByText('Yuzukizawa Community Center')).toBeVisible();
  expect(screen.queryByText('Yuzukizawa Meeting Hall')).toBeNull();
  expect(screen.queryByText('Wakaba Town Hall')).toBeNull();
});

it('does not open a shelter that was chosen for another hazard', async () => {
  const previews = mockPreviews();
  await renderRoute({ name: 'StaffOrderEditor' });
  await pressControl('radio', /Alert level 4/);
  await pressControl('checkbox', 'Narato');
  await pressControl('radio', 'Flood');
  await pressControl('checkbox', /Yuzukizawa Meeting Hall/);

  await pressControl('radio', 'Landslide');
  await pressButton('Review');

  await screen.findByText('Complete in all 10 languages');
  expect(previews).toEqual([
    {
      issue: {
        level: 4,
        hazard: 'landslide',
        districtIds: ['narato'],
        shelterIds: [],
      },
    },
  ]);
});

it('allows only level 4 for an earthquake', async () => {
  await renderRoute({ name: 'StaffOrderEditor' });
  await pressControl('radio', /Alert level 5/);

  await pressControl('radio', 'Earthquake');

  expect(screen.getByRole('radio', { name: /Alert level 4/ })).toBeChecked();
  expect(screen.getByRole('radio', { name: /Alert level 5/ })).toBeDisabled();
});

it('says which districts keep their higher level', async () => {
  mockActiveOrders(buildEvacuationOrder({ level: 5, districtIds: ['narato'] }));
  await renderRoute({ name: 'StaffOrderEditor' });

  await pressControl('radio', /Alert level 3/);
  await pressControl('radio', 'Landslide');
  await pressControl('checkbox', 'Whole town');

  expect(await screen.findByText(/so unchanged: Narato$/)).toBeVisible();
});

it.each([
  [3, 'lower'],
  [5, 'issue'],
])('changes level 4 to %i with a command to %s', async (level, kind) => {
  const previews = mockPreviews();
  await renderRoute({
    name: 'StaffOrderEditor',
    params: { order: buildEvacuationOrder() },
  });

  await pressControl('radio', new RegExp(`Alert level ${level}`));
  await pressButton('Review');

  await screen.findByText('Complete in all 10 languages');
  expect(previews).toMatchObject([
    { [kind]: { level, districtIds: ['honmachi'] } },
  ]);
});
