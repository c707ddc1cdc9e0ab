import type { AutoImage, ThemedColor } from '@iternio/react-native-auto-play';
import { Image, type ImageRequireSource } from 'react-native';

import { getCarImage } from '../../../theme/carImages';
import { COLORS } from '../../../theme/colors';
import type { AlertType } from '../../../types/alerts';
import type { CarIcon } from '../../carDisplay';

type AssetImage = Extract<AutoImage, { type: 'asset' }>;

const ICON_SIZE = 32;
const ICON_COLOR = { lightColor: COLORS.light.foreground, darkColor: COLORS.dark.foreground };

/** CarPlay draws an image at its own size, so this states the scale that gives `size` points. */
export function createAssetImage(
  source: ImageRequireSource,
  size: number,
  color?: ThemedColor | string,
): AssetImage {
  const asset = Image.resolveAssetSource(source);
  const scale = (asset?.width ?? size) / size;
  return { type: 'asset', image: { ...asset, width: size, height: size, scale }, color };
}

export function createIconImage(icon: AlertType | CarIcon): AssetImage {
  const { source, isTinted } = getCarImage(icon);
  return createAssetImage(source, ICON_SIZE, isTinted ? ICON_COLOR : undefined);
}
