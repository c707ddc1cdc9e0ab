import type {
  ImageButton,
  ListTemplateConfig,
  MapButton,
  MapTemplateConfig,
  TextButton,
} from '@iternio/react-native-auto-play';

import type { CarAction, CarButton, CarFrame, CarIcon, CarMenu } from '../../carDisplay';
import { createIconImage } from './autoImages';

export type SendAction = (action: CarAction) => void;

export function createMapButtons(sendAction: SendAction): MapTemplateConfig['mapButtons'] {
  const createButton = (icon: CarIcon, action: CarAction): MapButton => ({
    type: 'custom',
    image: createIconImage(icon),
    onPress: () => sendAction(action),
  });
  // CarPlay keeps only the first two while panning.
  return [
    createButton('zoomIn', { kind: 'zoom', levelDelta: 1 }),
    createButton('zoomOut', { kind: 'zoom', levelDelta: -1 }),
    createButton('recenter', { kind: 'recenter' }),
    { type: 'pan', image: createIconImage('pan') },
  ];
}

export function createHeaderActions(
  { buttons, speed }: CarFrame,
  sendAction: SendAction,
): MapTemplateConfig['headerActions'] {
  function convertButton({ label, icon, action }: CarButton): TextButton | ImageButton {
    const onPress = (): void => sendAction(action);
    return icon
      ? { type: 'image', image: createIconImage(icon), onPress }
      : { type: 'text', title: label, onPress };
  }
  const route = convertButton(buttons.route);
  const report = convertButton(buttons.report);
  const mute = convertButton(buttons.mute);
  const speedLabel = convertButton({
    label: speed.summary,
    icon: null,
    action: { kind: 'recenter' },
  });
  return {
    android: [route, report, mute],
    ios: {
      leadingNavigationBarButtons: [route, report],
      trailingNavigationBarButtons: [mute, speedLabel],
    },
  };
}

export function createListConfig(menu: CarMenu, sendAction: SendAction): ListTemplateConfig {
  return {
    title: { text: menu.title },
    headerActions: {
      android: {
        startHeaderAction: { type: 'back', onPress: () => sendAction({ kind: 'closeMenu' }) },
      },
    },
    sections: {
      type: 'default',
      items: menu.rows.map(({ icon, title, subtitle, action }) => ({
        title: { text: title },
        detailedText: subtitle ? { text: subtitle } : undefined,
        image: createIconImage(icon),
        ...(action
          ? { type: 'default' as const, onPress: () => sendAction(action) }
          : { type: 'text' as const }),
      })),
    },
  };
}
