export { StudentLayout as default } from '../../features/shell/student-layout';

// A deep link opens above the tabs, so that Back leads to Home.
export const unstable_settings = { anchor: '(tabs)' };
