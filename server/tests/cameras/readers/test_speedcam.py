import pytest
from hypothesis import given, strategies

from roadcue.cameras.readers import FileFormat
from tests.support.camera_files import (
    create_record_lists,
    get_records,
    read_content,
    read_one_record,
)

HEADER = "IDX,X,Y,TYPE,SPEED,DIRTYPE,DIRECTION // Sample list, January"
TYPE_BY_KIND = {"fixed": 1, "red_light": 3, "average_speed": 4, "mobile_fixed_spot": 5}


@given(create_record_lists(), strategies.sampled_from([FileFormat.IGO, FileFormat.NAVITEL]))
def test_records_survive_a_round_trip(records, file_format):
    offset_deg = 180 if file_format is FileFormat.NAVITEL else 0
    lines = [
        f"{index},{lon},{lat},{TYPE_BY_KIND[kind]},{limit_kmh or 0},"
        f"{int(heading_deg is not None)},{(heading_deg or 0) + offset_deg}"
        for index, (lat, lon, kind, heading_deg, limit_kmh) in enumerate(records)
    ]

    assert get_records(read_content("\n".join([HEADER, *lines]), file_format)) == records


@pytest.mark.parametrize(
    ("file_format", "expected_heading_deg"), [(FileFormat.IGO, 90), (FileFormat.NAVITEL, 270)]
)
def test_format_decides_the_heading(file_format, expected_heading_deg):
    record = read_one_record(f"{HEADER}\n7,37.6,55.7,1,60,1,90", file_format)

    assert record.heading_deg == expected_heading_deg


def test_two_way_camera_has_no_heading():
    assert read_one_record(f"{HEADER}\n7,37.6,55.7,1,60,2,90", FileFormat.IGO).heading_deg is None


def test_file_without_ids_is_read():
    text = "X,Y,TYPE,SPEED,DirType,Direction\n-46.6,-23.5,3,0,1,635"

    assert read_one_record(text, FileFormat.IGO) == (-23.5, -46.6, "red_light", 275, None)


def test_comment_after_a_row_is_ignored():
    text = f"{HEADER}\n7,37.6,55.7,1,60,1,90 // bridge, left lane"

    assert read_one_record(text, FileFormat.IGO).heading_deg == 90


def test_road_sign_is_skipped():
    result = read_content(f"{HEADER}\n7,37.6,55.7,101,40,1,90", FileFormat.NAVITEL)

    assert result.skipped == [("line 2", "TYPE 101 is not a camera")]
