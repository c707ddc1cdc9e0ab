import { about } from './about';
import { account } from './account';
import { announcements } from './announcements';
import { car } from './car';
import { common } from './common';
import { drive } from './drive';
import { events } from './events';
import { route } from './route';

export const ru = { about, account, announcements, car, common, drive, events, route };
