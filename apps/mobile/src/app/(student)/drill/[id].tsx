export { DrillScreen as default } from '../../../features/practice/drills/drill-screen';
