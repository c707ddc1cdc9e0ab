export { EventSheet as default } from '../../src/components/events/EventSheet';
