import type { ReactElement } from 'react';
import { Image } from 'react-native';

import type { CarIcon } from '../platform/carDisplay';
import { getCarImage } from '../theme/carImages';
import type { AlertType } from '../types/alerts';

interface CarIconImageProps {
  icon: AlertType | CarIcon;
  size: number;
  tintColor: string;
}

export function CarIconImage({ icon, size, tintColor }: CarIconImageProps): ReactElement {
  const { source, isTinted } = getCarImage(icon);
  return (
    <Image
      source={source}
      alt=""
      tintColor={isTinted ? tintColor : undefined}
      // A marker image has a margin for its shadow.
      style={{ width: size, height: size, transform: [{ scale: isTinted ? 1 : 1.4 }] }}
    />
  );
}
