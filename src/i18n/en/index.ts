import { addDevice } from './addDevice';
import { alerts } from './alerts';
import { auth } from './auth';
import { common } from './common';
import { device } from './device';
import { events } from './events';
import { guides } from './guides';
import { home } from './home';
import { homeSettings } from './homeSettings';
import { lock } from './lock';
import { log } from './log';
import { me } from './me';
import { members } from './members';
import { methods } from './methods';
import { rooms } from './rooms';
import { timers } from './timers';

export const en = {
  addDevice,
  alerts,
  auth,
  common,
  device,
  events,
  guides,
  home,
  homeSettings,
  lock,
  log,
  me,
  members,
  methods,
  rooms,
  timers,
};
