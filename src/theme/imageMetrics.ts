/** Pixels per point in every cursor and marker image. */
export const IMAGE_DENSITY = 3;

/** Sides of the square images, in points. Each image is anchored at its center. */
export const CURSOR_SIZE = 72;
export const MAP_CURSOR_SIZE = 76;
export const MARKER_SIZE = 44;

/** A cluster marker is labeled with the largest of these that its count reaches. */
export const CLUSTER_THRESHOLDS = [2, 3, 4, 5, 6, 7, 8, 9, 10, 20, 50, 100] as const;

/** Side of the car's icons and maneuver images, in pixels. */
export const CAR_IMAGE_SIZE_PX = 144;
