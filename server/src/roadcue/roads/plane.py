"""Planar geometry in meters around one origin."""

from dataclasses import dataclass

import numpy as np
from numpy.typing import NDArray

from roadcue.geo import METERS_PER_DEGREE

type Floats = NDArray[np.float64]
type Indexes = NDArray[np.intp]


@dataclass(frozen=True)
class Plane:
    """A sinusoidal projection, whose lengths are within 0.3% across one camera tile."""

    lat: float
    lon: float

    def project_points(self, lon_lat_pairs: Floats) -> Floats:
        lons, lats = lon_lat_pairs.T
        east_degrees = (lons - self.lon) * np.cos(np.radians(lats))
        return np.column_stack([east_degrees, lats - self.lat]) * METERS_PER_DEGREE

    def unproject_points(self, points: Floats) -> Floats:
        east_degrees, north_degrees = (points / METERS_PER_DEGREE).T
        lats = self.lat + north_degrees
        return np.column_stack([self.lon + east_degrees / np.cos(np.radians(lats)), lats])


def get_headings_deg(starts: Floats, ends: Floats) -> Floats:
    east_m, north_m = (ends - starts).T
    return np.asarray(np.degrees(np.arctan2(east_m, north_m)) % 360)


def get_angle_differences_deg(first_deg: Floats, second_deg: Floats | float) -> Floats:
    return np.asarray(np.abs((first_deg - second_deg + 180) % 360 - 180))
