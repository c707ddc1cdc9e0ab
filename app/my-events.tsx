export { MyEventsScreen as default } from '../src/components/profile/MyEventsScreen';
