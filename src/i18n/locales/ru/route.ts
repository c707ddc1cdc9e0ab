import { pluralizeRussian } from '../../plurals';
import type { route as english } from '../en/route';

export const route: typeof english = {
  destination: 'Пункт назначения',
  formatCameraCount: (count) =>
    count === 0 ? 'Без камер' : pluralizeRussian(count, 'камера', 'камеры', 'камер'),
  search: {
    prompt: 'Куда едем?',
    clearText: 'Стереть текст',
    home: { title: 'Дом', prompt: 'Адрес дома', edit: 'Изменить адрес дома' },
    work: { title: 'Работа', prompt: 'Адрес работы', edit: 'Изменить адрес работы' },
    addAddress: 'Добавить адрес',
    savedPlaceHint:
      'Найдите его один раз и стройте маршрут одним касанием. Адрес хранится в телефоне.',
    removeAddress: 'Удалить адрес',
    removeQuestion: 'Удалить этот адрес?',
    recent: 'Недавние',
    clear: 'Очистить',
    clearDialog: { title: 'Очистить недавние места?', message: 'Дом и работа сохранятся.' },
    empty: { title: 'Найдём дорогу', message: 'Введите адрес, название или координаты.' },
    noResults: {
      title: 'Ничего не нашлось',
      message: 'Проверьте написание или введите только улицу.',
    },
  },
  preview: {
    routes: 'Маршруты',
    fastest: 'Быстрее',
    go: 'Поехали',
    closure: {
      title: 'На маршруте отметили перекрытие',
      message: 'Другие водители его пока не подтвердили.',
    },
  },
  errors: {
    offline: {
      title: 'Для маршрута нужна сеть',
      message: 'Предупреждения о камерах работают. Повторите, когда появится связь.',
    },
    no_position: {
      title: 'Не знаем, где вы',
      message: 'Разрешите геопозицию или дождитесь сигнала GPS.',
    },
    no_map: {
      title: 'Маршруты пока недоступны',
      message: 'Карта дорог ещё не готова. Повторите позже.',
    },
    outside_map: {
      title: 'За пределами карты',
      message: 'Дорог рядом с вами или этим местом в Roadcue пока нет.',
    },
    no_route: { title: 'Маршрут не найден', message: 'Туда нет проезда. Выберите точку рядом.' },
    server_error: { title: 'Что-то пошло не так', message: 'Сбой у нас. Повторите чуть позже.' },
  },
  guidance: {
    then: 'Затем',
    end: 'Стоп',
    done: 'Готово',
    arrived: 'Вы приехали',
    rerouting: { title: 'Перестраиваем…', message: 'Ищем новый путь отсюда.' },
    offRoute: {
      title: 'Вы ушли с маршрута',
      message: 'Вернитесь на него. Пока пробуем построить новый.',
    },
    formatExit: (exitNumber) => `${exitNumber}-й съезд`,
    formatLanesLabel: (laneNumbers, laneCount) =>
      `Полоса ${laneNumbers.join(' или ')} из ${laneCount}, считая слева`,
  },
};
