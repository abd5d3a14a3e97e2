import { bootstrapApp } from '../../test/bootstrapApp';
import { withIdempotencyKey } from './idempotencyStore';

const CONTENT = { level: 4 };

function sendSuccessfully(content: unknown): Promise<string> {
  return withIdempotencyKey('order', content, key => Promise.resolve(key));
}

/** Returns the key of a request whose response is lost. */
async function sendAndFail(content: unknown): Promise<string> {
  let sentKey = '';
  const request = withIdempotencyKey('order', content, key => {
    sentKey = key;
    return Promise.reject(new Error('Network Error'));
  });
  await expect(request).rejects.toThrow('Network Error');
  return sentKey;
}

afterEach(() => jest.restoreAllMocks());

it('reuses the key of a failed request after a restart', async () => {
  const services = await bootstrapApp();
  const firstKey = await sendAndFail(CONTENT);

  await bootstrapApp({ ...services });

  expect(await sendSuccessfully(CONTENT)).toBe(firstKey);
});

it('uses a new key for different content', async () => {
  await bootstrapApp();
  const firstKey = await sendAndFail(CONTENT);

  expect(await sendSuccessfully({ level: 5 })).not.toBe(firstKey);
});

it('uses a new key after a success', async () => {
  await bootstrapApp();
  const firstKey = await sendSuccessfully(CONTENT);

  expect(await sendSuccessfully(CONTENT)).not.toBe(firstKey);
});

it('uses a new key an hour after the last attempt', async () => {
  await bootstrapApp();
  const firstKey = await sendAndFail(CONTENT);

  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 3_600_000);

  expect(await sendSuccessfully(CONTENT)).not.toBe(firstKey);
});
