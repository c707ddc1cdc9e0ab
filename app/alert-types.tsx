export { AlertTypesScreen as default } from '../src/components/profile/AlertTypesScreen';
