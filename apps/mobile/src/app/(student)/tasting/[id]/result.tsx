export { ResultScreen as default } from '../../../../features/tasting/result/result-screen';
