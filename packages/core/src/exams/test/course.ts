import pack from '@coach/content/pack.json';
import { selectCourse } from '../../content';

/** The real course of each level. */
export const COURSES = {
  L2: selectCourse(pack, 'L2'),
  L3: selectCourse(pack, 'L3'),
  DIP: selectCourse(pack, 'DIP'),
};
