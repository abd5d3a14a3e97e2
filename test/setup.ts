import { mockServer, resetMockServer } from './mockServer';

beforeAll(() => mockServer.listen());
beforeEach(resetMockServer);
afterAll(() => mockServer.close());
