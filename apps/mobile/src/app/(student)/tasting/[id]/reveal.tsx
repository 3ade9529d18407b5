export { RevealScreen as default } from '../../../../features/tasting/reveal/reveal-screen';
