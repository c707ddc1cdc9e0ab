export { HiddenDriversScreen as default } from '../src/components/profile/HiddenDriversScreen';
