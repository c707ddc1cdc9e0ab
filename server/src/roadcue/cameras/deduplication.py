"""Merging of what is listed twice. Entries of one source merge only when they are identical."""

import itertools
from collections import defaultdict
from collections.abc import Iterator, Sequence
from operator import attrgetter

import numpy as np
import shapely

from roadcue.cameras.models import SourceSection
from roadcue.cameras.schemas import Camera, CameraKind
from roadcue.geo import METERS_PER_DEGREE, get_angle_difference_deg, get_distance_m

DUPLICATE_DISTANCE_M = 50
SAME_DIRECTION_TOLERANCE_DEG = 45


def merge_duplicate_cameras(cameras: Sequence[Camera]) -> list[Camera]:
    """Return one camera for each group of duplicates. The input order does not matter."""
    cameras = remove_identical_cameras(cameras)
    pairs = sorted(find_nearby_pairs(cameras), key=get_pair_priority)
    superseded_ids = find_superseded_ids(pairs)
    groups = {camera.id: [camera] for camera in cameras}
    for camera_a, camera_b in pairs:
        merged_group = groups[camera_a.id] + groups[camera_b.id]
        if all(itertools.starmap(are_duplicates, itertools.combinations(merged_group, 2))):
            groups.update({camera.id: merged_group for camera in merged_group})
    return [
        merge_group(group, superseded_ids)
        for camera_id, group in groups.items()
        if group[0].id == camera_id
    ]


def remove_identical_cameras(cameras: Sequence[Camera]) -> list[Camera]:
    """Keep the lowest id of the cameras that one source lists with the same values."""
    get_values = attrgetter("source", "lat", "lon", "kind", "heading_deg", "speed_limit_kmh")
    descending_cameras = sorted(cameras, key=attrgetter("id"), reverse=True)
    return list({get_values(camera): camera for camera in descending_cameras}.values())


def find_nearby_pairs(cameras: Sequence[Camera]) -> Iterator[tuple[Camera, Camera]]:
    """Yield each pair of possible duplicates once, the lower id first."""
    if len({camera.source for camera in cameras}) < 2:
        return
    points = shapely.points([(camera.lon, camera.lat) for camera in cameras])
    lon_scales = np.cos(np.radians([camera.lat for camera in cameras]))
    radii_deg = DUPLICATE_DISTANCE_M / METERS_PER_DEGREE / lon_scales
    index_pairs = shapely.STRtree(points).query(points, predicate="dwithin", distance=radii_deg)
    for index_a, index_b in index_pairs.T.tolist():
        camera_a, camera_b = cameras[index_a], cameras[index_b]
        if camera_a.id < camera_b.id and are_duplicates(camera_a, camera_b):
            yield camera_a, camera_b


def find_superseded_ids(pairs: Sequence[tuple[Camera, Camera]]) -> set[str]:
    """Return the undirected cameras that other sources list once for each direction of travel."""
    headings_by_id = defaultdict(list)
    for pair in pairs:
        for camera, duplicate in (pair, pair[::-1]):
            if camera.heading_deg is None and duplicate.heading_deg is not None:
                headings_by_id[camera.id].append(duplicate.heading_deg)
    return {
        camera_id
        for camera_id, headings in headings_by_id.items()
        if any(
            get_angle_difference_deg(*heading_pair) >= 180 - SAME_DIRECTION_TOLERANCE_DEG
            for heading_pair in itertools.combinations(headings, 2)
        )
    }


def get_pair_priority(pair: tuple[Camera, Camera]) -> tuple[bool, float, str, str]:
    """Order pairs so that the nearest merge first, and those that agree on direction before all."""
    camera_a, camera_b = pair
    return (
        (camera_a.heading_deg is None) != (camera_b.heading_deg is None),
        get_distance_m(camera_a.lat, camera_a.lon, camera_b.lat, camera_b.lon),
        camera_a.id,
        camera_b.id,
    )


def are_duplicates(camera_a: Camera, camera_b: Camera) -> bool:
    return (
        camera_a.source != camera_b.source
        and get_enforcement_class(camera_a) == get_enforcement_class(camera_b)
        and get_distance_m(camera_a.lat, camera_a.lon, camera_b.lat, camera_b.lon)
        <= DUPLICATE_DISTANCE_M
        and (
            camera_a.heading_deg is None
            or camera_b.heading_deg is None
            or get_angle_difference_deg(camera_a.heading_deg, camera_b.heading_deg)
            <= SAME_DIRECTION_TOLERANCE_DEG
        )
    )


def get_enforcement_class(camera: Camera) -> CameraKind:
    """Return `FIXED` for every permanent speed camera, since sources label those differently."""
    is_speed_camera = camera.kind is CameraKind.AVERAGE_SPEED or (
        camera.kind is CameraKind.RED_LIGHT and camera.speed_limit_kmh is not None
    )
    return CameraKind.FIXED if is_speed_camera else camera.kind


def merge_group(group: Sequence[Camera], superseded_ids: set[str]) -> Camera:
    """Keep the camera that covers the most traffic, with the lowest limit of the group."""
    if len(group) == 1:
        return group[0]
    kept_camera = min(
        group,
        key=lambda camera: (camera.id in superseded_ids, camera.heading_deg is not None, camera.id),
    )
    limits_kmh = [camera.speed_limit_kmh for camera in group if camera.speed_limit_kmh]
    return kept_camera.model_copy(update={"speed_limit_kmh": min(limits_kmh, default=None)})


def remove_duplicate_sections(sections: Sequence[SourceSection]) -> list[SourceSection]:
    """Drop each section that has the same two ends as one with a lower id in another source."""
    return [
        section
        for section in sections
        if not any(
            other.id < section.id
            and other.source != section.source
            and have_same_ends(section, other)
            for other in sections
        )
    ]


def have_same_ends(section_a: SourceSection, section_b: SourceSection) -> bool:
    return all(
        get_distance_m(*section_a.polyline[index], *section_b.polyline[index])
        <= DUPLICATE_DISTANCE_M
        for index in (0, -1)
    )
