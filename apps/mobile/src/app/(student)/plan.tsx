export { PlanScreen as default } from '../../features/exams/plan/plan-screen';
