import type { components } from './schema';

export type Schemas = components['schemas'];

export type Credentials = Schemas['LoginRequest'];
export type ErrorBody = Schemas['ErrorResponse'];
export type Session = Schemas['Session'];
export type User = Schemas['User'];
