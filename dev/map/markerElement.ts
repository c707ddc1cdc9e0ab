import { Asset } from 'expo-asset';
import type { ImageRequireSource } from 'react-native';

export function setMarkerImage(
  element: HTMLElement,
  image: ImageRequireSource,
  size: number,
): void {
  element.style.width = element.style.height = `${size}px`;
  element.style.backgroundImage = `url("${Asset.fromModule(image).uri}")`;
}
