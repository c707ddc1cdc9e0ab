import type { drive as english } from '../en/drive';

export const drive: typeof english = {
  addEvent: 'Добавить событие',
  mute: 'Выключить звук',
  unmute: 'Включить звук',
  recenter: 'Вернуться к машине',
  formatLimitLabel: (limitKmh) => `Ограничение ${limitKmh} км/ч`,
  formatSpeedLabel: (speedKmh, isOverspeed) =>
    speedKmh === null
      ? 'Скорость неизвестна'
      : `Скорость ${speedKmh} км/ч${isOverspeed ? ', превышение' : ''}`,
  formatMoreAlerts: (count) => `ещё ${count}`,
  section: {
    title: 'Контроль средней скорости',
    formatAverage: (averageKmh) => `Средняя ${averageKmh} км/ч`,
    formatAdvice: (advisedKmh) => `Не быстрее ${advisedKmh} км/ч`,
    formatRemainder: (distance) => `Ещё ${distance}`,
  },
  banners: {
    locationDenied: {
      title: 'Нет доступа к геопозиции',
      message: 'Без него нет скорости и предупреждений.',
    },
    locationApproximate: {
      title: 'Геопозиция неточная',
      message: 'Для предупреждений нужна точная.',
    },
    trackingInterrupted: { title: 'Нет сигнала GPS', message: 'Предупреждения могут опаздывать.' },
    trackingPaused: { title: 'Пауза на стоянке', message: 'Продолжим, когда вы поедете.' },
    camerasMissing: {
      title: 'Камеры не загружены',
      message: 'Подключитесь к сети, иначе предупреждений здесь не будет.',
    },
    backgroundDenied: {
      title: 'В фоне предупреждений не будет',
      message: 'Разрешите геопозицию и при закрытом приложении.',
    },
    notificationsDenied: {
      title: 'Уведомления выключены',
      message: 'Поверх других приложений предупреждений не видно.',
    },
    camerasOutdated: {
      title: 'База камер могла устареть',
      message: 'Подключитесь к сети, чтобы узнать о новых.',
    },
    offline: {
      title: 'Нет сети',
      message: 'О камерах предупредим. Новых событий и маршрутов не будет.',
    },
  },
  bannerActions: {
    allow: 'Разрешить',
    settings: 'Настройки',
    resume: 'Включить',
    retry: 'Повторить',
  },
  mapFailed: { title: 'Карта не загрузилась', message: 'Спидометр и предупреждения работают.' },
  camera: {
    direction: 'Поток',
    source: 'Источник',
    sourceNames: new Map([
      ['osm', 'OpenStreetMap'],
      ['drivers', 'Отметка водителя'],
    ]),
    updated: 'Обновлено',
    unknownLimit: 'Ограничение неизвестно',
    anyDirection: 'Во все стороны',
    compassDirections: [
      'На север',
      'На северо-восток',
      'На восток',
      'На юго-восток',
      'На юг',
      'На юго-запад',
      'На запад',
      'На северо-запад',
    ],
    notFound: { title: 'Камера не найдена', message: 'Её убрали, или она далеко от вас.' },
  },
  mapPoint: {
    title: 'Точка на карте',
    routeHere: 'Маршрут сюда',
    reportHere: 'Отметить событие',
    formatTooFar: (distance) => `Отмечать можно не дальше ${distance} от вас.`,
  },
  onboarding: {
    skip: 'Не сейчас',
    foregroundLocation: {
      titleStart: 'Знайте, что',
      titleEnd: 'впереди',
      message:
        'Roadcue использует геопозицию, чтобы показывать скорость и предупреждать о каждой камере.',
      action: 'Разрешить геопозицию',
    },
    backgroundLocation: {
      titleStart: 'Работает и',
      titleEnd: 'в фоне',
      message:
        'Roadcue использует геопозицию, даже когда приложение закрыто, чтобы предупреждать о камерах и событиях в пути.',
      action: 'Разрешить всегда',
    },
    notifications: {
      titleStart: 'Не пропустите',
      titleEnd: 'камеру',
      message: 'Пока открыто другое приложение, предупреждения приходят как уведомления со звуком.',
      action: 'Разрешить уведомления',
    },
  },
};
