import { pluralizeRussian } from '../../plurals';
import type { announcements as english } from '../en/announcements';

export const announcements: typeof english = {
  formatMeters: (count) => pluralizeRussian(count, 'метр', 'метра', 'метров'),
  formatKilometers: (count) => pluralizeRussian(count, 'километр', 'километра', 'километров'),
  formatAlert: (type, distance) => `${type} через ${distance}`,
  formatLimit: (limitKmh) => `Ограничение ${limitKmh}`,
  formatUpcomingStep: (distance, action) => `Через ${distance} ${action}`,
  rerouting: 'Перестраиваю маршрут.',
  closureAvoided: 'Впереди перекрытие. Едем в объезд.',
  channels: { audible: 'Предупреждения со звуком', silent: 'Предупреждения без звука' },
  trackingActive: { title: 'Roadcue работает', body: 'Следим за камерами и событиями на дороге.' },
  trackingPaused: { title: 'Снова в пути?', body: 'Нажмите, чтобы включить предупреждения.' },
  trackingInterrupted: {
    title: 'Нет сигнала GPS',
    body: 'Можно пропустить камеру. Нажмите, чтобы открыть Roadcue.',
  },
};
