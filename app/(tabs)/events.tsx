export { EventsScreen as default } from '../../src/components/events/EventsScreen';
