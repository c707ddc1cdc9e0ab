export { LicensesScreen as default } from '../src/components/about/LicensesScreen';
