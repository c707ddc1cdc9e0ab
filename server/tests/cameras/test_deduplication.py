from datetime import UTC, datetime

import pytest
from hypothesis import given, strategies

from roadcue.cameras.deduplication import merge_duplicate_cameras, remove_duplicate_sections
from roadcue.cameras.models import SourceSection
from roadcue.cameras.schemas import Camera
from roadcue.geo import get_angle_difference_deg, get_distance_m
from tests.support.cameras import create_cameras, fetch_camera_ids, import_cameras
from tests.support.osm import OsmBuilder


def create_camera(camera_id, east_m=0, heading_deg=None, kind="fixed", speed_limit_kmh=None):
    return Camera(
        id=camera_id,
        source=camera_id.split(":")[0],
        **OsmBuilder().get_position((east_m, 0)),
        kind=kind,
        heading_deg=heading_deg,
        speed_limit_kmh=speed_limit_kmh,
        updated_at=datetime(2027, 1, 1, tzinfo=UTC),
    )


def get_merged_ids(*cameras):
    return sorted(camera.id for camera in merge_duplicate_cameras(cameras))


camera_lists = strategies.lists(
    strategies.builds(
        create_camera,
        strategies.sampled_from([f"{source}:{index}" for source in "abc" for index in range(3)]),
        east_m=strategies.integers(0, 120),
        heading_deg=strategies.sampled_from([None, 0, 30, 60, 180]),
    ),
    unique_by=lambda camera: camera.id,
)


@pytest.mark.parametrize(("east_m", "expected_count"), [(45, 1), (55, 2)])
def test_cameras_of_two_sources_merge_within_50_m(east_m, expected_count):
    assert len(get_merged_ids(create_camera("a:1"), create_camera("b:1", east_m))) == expected_count


def test_nearby_cameras_of_one_source_stay_separate():
    cameras = [create_camera("a:1"), create_camera("a:2", 10), create_camera("b:1", 5)]

    assert get_merged_ids(*cameras) == ["a:1", "a:2"]


def test_opposite_directions_stay_separate():
    cameras = [create_camera("a:1", heading_deg=90), create_camera("b:1", heading_deg=270)]

    assert get_merged_ids(*cameras) == ["a:1", "b:1"]


def test_merged_camera_keeps_the_wider_direction_and_the_lower_limit():
    [camera] = merge_duplicate_cameras(
        [
            create_camera("a:1", heading_deg=90, speed_limit_kmh=60),
            create_camera("b:1", speed_limit_kmh=80),
        ]
    )

    assert (camera.heading_deg, camera.speed_limit_kmh) == (None, 60)


def test_undirected_camera_gives_way_to_a_pair_for_opposite_directions():
    pair = [create_camera("b:1", heading_deg=90), create_camera("b:2", 10, heading_deg=270)]

    assert get_merged_ids(create_camera("a:1"), *pair) == ["b:1", "b:2"]


def test_red_light_camera_and_speed_camera_stay_separate():
    assert len(get_merged_ids(create_camera("a:1"), create_camera("b:1", kind="red_light"))) == 2


@given(camera_lists)
def test_input_order_does_not_matter(cameras):
    assert get_merged_ids(*cameras) == get_merged_ids(*reversed(cameras))


@given(camera_lists)
def test_every_directed_camera_stays_covered(cameras):
    served_cameras = merge_duplicate_cameras(cameras)

    for camera in filter(lambda camera: camera.heading_deg is not None, cameras):
        assert any(
            get_distance_m(camera.lat, camera.lon, served.lat, served.lon) <= 50
            and (
                served.heading_deg is None
                or get_angle_difference_deg(camera.heading_deg, served.heading_deg) <= 45
            )
            for served in served_cameras
        )


@pytest.mark.parametrize(("step", "expected_count"), [(1, 1), (-1, 2)])
def test_sections_of_two_sources_merge_only_in_the_same_direction(step, expected_count):
    polyline = [[55.6, 37.6], [55.7, 37.6]]
    sections = [
        SourceSection(id="a:r1", source="a", polyline=polyline),
        SourceSection(id="b:r1", source="b", polyline=polyline[::step]),
    ]

    assert len(remove_duplicate_sections(sections)) == expected_count


async def test_duplicate_is_served_once_its_twin_is_removed(client, session_factory, run_cli):
    for source_name in ("a", "b"):
        await import_cameras(session_factory, create_cameras(1), source_name)
    assert await fetch_camera_ids(client) == ["a:0"]

    await run_cli("remove-camera-source", "a")

    assert await fetch_camera_ids(client) == ["b:0"]


async def test_identical_cameras_with_two_ids_are_served_once(session_factory, client):
    cameras = [{"id": camera_id, "lat": 55.6, "lon": 37.6} for camera_id in (2, 1)]

    await import_cameras(session_factory, cameras)

    assert await fetch_camera_ids(client) == ["test:1"]
