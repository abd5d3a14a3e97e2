import { apiClient } from '../src/api/client';
import { bootstrapApp } from './bootstrapApp';
import { mockGetResponse } from './mockServer';

describe('mockServer', () => {
  it('answers a request of the API client', async () => {
    await bootstrapApp();
    mockGetResponse('/shelters', { items: [] });

    const response = await apiClient.get('/shelters');

    expect(response.data).toEqual({ items: [] });
  });

  it('fails a request that has no handler', async () => {
    await bootstrapApp();

    const request = apiClient.get('/shelters');

    await expect(request).rejects.toThrow('Network Error');
  });
});
