import * as common from './common';
import * as course from './course';
import * as guide from './guide';
import * as music from './music';
import * as practice from './practice';
import * as settings from './settings';

export const en = { ...common, ...course, ...guide, ...music, ...practice, ...settings };
