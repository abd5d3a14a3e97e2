import type { components } from './schema.gen';

/** The API's types, generated from `server/openapi.yaml`. */
export type Schemas = components['schemas'];
