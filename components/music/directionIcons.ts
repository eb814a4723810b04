import type { CourseSection } from '../../domain/levels';
import type { IconName } from '../ui/Icon';

export const DIRECTION_ICONS: Record<CourseSection['key'], IconName> = {
  asc: 'north-east',
  desc: 'south-east',
  harm: 'drag-handle',
  mixed: 'shuffle',
};
