import { buildShelter } from '../../../../test/factories/shelters';
import { buildStatusInput } from './statusInput';

const closedShelter = buildShelter({ id: 'closed' });
const fullShelter = buildShelter({
  id: 'full',
  isOpen: true,
  occupancy: 'full',
});

describe('buildStatusInput', () => {
  it('does not report free space when opening a selection that includes a full shelter', () => {
    expect(buildStatusInput([closedShelter, fullShelter], 'open')).toEqual({
      shelterIds: ['closed', 'full'],
      isOpen: true,
    });
  });

  it('reports free space when every shelter is open already', () => {
    expect(buildStatusInput([fullShelter], 'open').occupancy).toBe('available');
  });

  it('opens a closed shelter that is reported as crowded', () => {
    expect(buildStatusInput([closedShelter], 'crowded')).toMatchObject({
      isOpen: true,
      occupancy: 'crowded',
    });
  });
});
