import pytest
from hypothesis import given, strategies

from roadcue.cameras.readers import FileFormat
from roadcue.errors import CommandError
from tests.support.camera_files import (
    create_record_lists,
    get_records,
    read_content,
    read_one_record,
)


@given(
    create_record_lists(
        kind=strategies.just("fixed"),
        heading_deg=strategies.none(),
        speed_limit_kmh=strategies.integers(5, 200),
    )
)
def test_records_survive_a_round_trip(records):
    lines = [
        f'{record.lon},{record.lat},"cam@{record.speed_limit_kmh}","a, b"' for record in records
    ]

    assert get_records(read_content("\r\n".join(lines))) == records


def test_name_gives_the_kind():
    assert read_one_record('2.5,48.1,"average@80"').kind == "average_speed"


def test_road_number_in_the_name_is_not_a_limit():
    assert read_one_record("2.5,48.1,Route 66", FileFormat.GARMIN).speed_limit_kmh is None


def test_semicolons_and_decimal_commas_are_read():
    assert read_one_record("2,5;48,1;max@80") == (48.1, 2.5, "fixed", None, 80)


def test_unquoted_decimal_commas_are_not_read_as_a_position():
    result = read_content("2.5,48.1,max@80\n2,5,48,1,max@80")

    assert [problem.location for problem in result.skipped] == ["line 2"]


@pytest.mark.parametrize(
    "text",
    ["lat,lon,name\n55.7,37.6,a", "IDX,X,Y,TYPE,SPEED,DIRTYPE,DIRECTION\n1,37.6,55.7,1,60,0,0"],
)
def test_header_with_another_column_order_is_refused(text):
    with pytest.raises(CommandError, match="does not start with longitude and latitude"):
        read_content(text, FileFormat.GARMIN)
