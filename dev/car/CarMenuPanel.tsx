import type { ReactElement } from 'react';

import { CarIconImage } from '../../src/car/CarIconImage';
import type { CarAction, CarMenu } from '../../src/platform/carDisplay';
import type { Colors } from '../../src/theme';

interface CarMenuPanelProps {
  menu: CarMenu;
  colors: Colors;
  onAction: (action: CarAction) => void;
}

export function CarMenuPanel({ menu, colors, onAction }: CarMenuPanelProps): ReactElement {
  return (
    <div className="car-menu">
      <header>
        <button
          className="car-back"
          aria-label="Back"
          onClick={() => onAction({ kind: 'closeMenu' })}
        />
        {menu.title}
      </header>
      {menu.rows.map(({ icon, title, subtitle, action }, index) => (
        <button
          key={index}
          className="car-row"
          disabled={!action}
          onClick={() => action && onAction(action)}
        >
          <CarIconImage icon={icon} size={32} tintColor={colors.brandText} />
          <span>
            {title}
            {subtitle && <small>{subtitle}</small>}
          </span>
        </button>
      ))}
    </div>
  );
}
