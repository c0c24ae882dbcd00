import { archive } from './archive';
import { backup } from './backup';
import { categories } from './categories';
import { common } from './common';
import { detail } from './detail';
import { editor } from './editor';
import { errors } from './errors';
import { goal } from './goal';
import { home } from './home';
import { peers } from './peers';
import { pro } from './pro';
import { reminders } from './reminders';
import { settings } from './settings';
import { statistics } from './statistics';

export const en = {
  archive,
  backup,
  categories,
  common,
  detail,
  editor,
  errors,
  goal,
  home,
  peers,
  pro,
  reminders,
  settings,
  statistics,
};
