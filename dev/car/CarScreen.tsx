import './car.css';

import { useRef, useState, type PointerEvent, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { CarIconImage } from '../../src/car/CarIconImage';
import { CarMapOverlay } from '../../src/car/CarMapOverlay';
import { resolveLanguage, TRANSLATIONS } from '../../src/i18n';
import type { CarButton, CarFrame } from '../../src/platform/carDisplay';
import type { Services } from '../../src/services/createServices';
import { COLORS } from '../../src/theme';
import type { ColorScheme } from '../../src/types/common';
import { CarMenuPanel } from './CarMenuPanel';
import { CarTripCards } from './CarTripCards';
import type { SimulatedCarDisplay } from './SimulatedCarDisplay';

const FREE_DRIVE_INSETS = { top: 76, right: 80, bottom: 16, left: 16 };
const SIDE_PANEL_INSETS = { ...FREE_DRIVE_INSETS, left: 312 };

const MAP_BUTTONS: CarButton[] = [
  { label: 'Recenter', icon: 'recenter', action: { kind: 'recenter' } },
  { label: 'Zoom in', icon: 'zoomIn', action: { kind: 'zoom', levelDelta: 1 } },
  { label: 'Zoom out', icon: 'zoomOut', action: { kind: 'zoom', levelDelta: -1 } },
];

interface CarScreenProps {
  display: SimulatedCarDisplay;
  services: Services;
}

/** Draws each frame roughly as Android Auto does. */
export function CarScreen(props: CarScreenProps): ReactElement | null {
  const frame = useStore(props.display.frameStore);
  return frame && <HeadUnit {...props} frame={frame} />;
}

function HeadUnit({
  display,
  services,
  frame,
}: CarScreenProps & { frame: CarFrame }): ReactElement {
  const [colorScheme, setColorScheme] = useState<ColorScheme>('dark');
  const lastPointerRef = useRef({ x: 0, y: 0 });
  const { platform, stores } = services;
  const language = useStore(stores.settings, (settings) => settings.language);
  const translations =
    TRANSLATIONS[resolveLanguage(language, stores.device.getState().systemLanguage)];
  const colors = COLORS[colorScheme];
  const insets = frame.trip || frame.menu ? SIDE_PANEL_INSETS : FREE_DRIVE_INSETS;
  const colorVariables = Object.fromEntries(
    Object.entries(colors).map(([name, color]) => [`--car-${name}`, color]),
  );

  function trackPointer({ clientX, clientY, buttons, type }: PointerEvent): void {
    const { x, y } = lastPointerRef.current;
    lastPointerRef.current = { x: clientX, y: clientY };
    if (type === 'pointermove' && buttons === 1) {
      display.sendAction({ kind: 'pan', deltaX: clientX - x, deltaY: clientY - y });
    }
  }

  function renderButton({ label, icon, action }: CarButton): ReactElement {
    return (
      <button
        key={label}
        className="car-button"
        aria-label={label}
        data-action={action.kind}
        onClick={() => display.sendAction(action)}
      >
        {icon ? <CarIconImage icon={icon} size={26} tintColor={colors.foreground} /> : label}
      </button>
    );
  }

  return (
    <section className="car-screen" aria-label="Car display" style={colorVariables}>
      <div className="car-surface">
        <div className="car-map" inert>
          <platform.MapView {...frame.map} colorScheme={colorScheme} insets={insets} />
        </div>
        <div className="car-touch-area" onPointerDown={trackPointer} onPointerMove={trackPointer} />
        <CarMapOverlay
          speed={frame.speed}
          banner={frame.banner}
          colorScheme={colorScheme}
          insets={insets}
        />
        <div className="car-actions">{Object.values(frame.buttons).map(renderButton)}</div>
        <div className="car-map-actions">{MAP_BUTTONS.map(renderButton)}</div>
        {frame.trip && !frame.menu && (
          <CarTripCards
            trip={frame.trip}
            timeMs={platform.device.getTimeMs()}
            translations={translations}
          />
        )}
        {frame.menu && (
          <CarMenuPanel
            menu={frame.menu}
            colors={colors}
            onAction={(action) => display.sendAction(action)}
          />
        )}
      </div>
      <footer className="car-system-bar">
        Simulated car display
        <button onClick={() => setColorScheme(colorScheme === 'dark' ? 'light' : 'dark')}>
          {colorScheme === 'dark' ? 'Switch to day' : 'Switch to night'}
        </button>
      </footer>
    </section>
  );
}
