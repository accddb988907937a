import { auth } from './auth';
import { common } from './common';
import { device } from './device';
import { events } from './events';
import { home } from './home';
import { lock } from './lock';
import { log } from './log';
import { me } from './me';

export const en = { auth, common, device, events, home, lock, log, me };
