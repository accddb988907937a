import type { components } from './schema';

export type Schemas = components['schemas'];

export type User = Schemas['UserResponse'];
export type Home = Schemas['HomeResponse'];
export type Room = Schemas['RoomResponse'];
export type Device = Schemas['DeviceResponse'];
export type UnlockEvent = Schemas['UnlockEventResponse'];
export type PhoneMessage = Schemas['PhoneMessage'];
export type HomeResource = Schemas['HomeChange']['resource'];
export type EventPage = Schemas['EventPageResponse'];
export type EventGap = Schemas['EventGapResponse'];
export type DaySummary = Schemas['EventDayResponse'];
export type LogLock = Schemas['LockOptionResponse'];
