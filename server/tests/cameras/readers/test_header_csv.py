import csv
import io

import pytest
from hypothesis import given, strategies

from roadcue.errors import CommandError
from tests.support.camera_files import (
    create_record_lists,
    get_records,
    read_content,
    read_one_record,
)

HEADER = "lat,lon,kind,heading_deg,speed_limit_kmh"


@given(
    records=create_record_lists(),
    delimiter=strategies.sampled_from(",;\t|"),
    decimal_mark=strategies.sampled_from(".,"),
    line_ending=strategies.sampled_from(["\n", "\r\n", "\r"]),
    encoding=strategies.sampled_from(["utf-8", "utf-8-sig", "utf-16"]),
)
def test_records_survive_any_dialect(records, delimiter, decimal_mark, line_ending, encoding):
    file = io.StringIO(newline="")
    writer = csv.writer(file, delimiter=delimiter, lineterminator=line_ending)
    writer.writerow(HEADER.split(","))
    for record in records:
        texts = ["" if value is None else str(value) for value in record]
        writer.writerow([text.replace(".", decimal_mark) for text in texts])

    assert get_records(read_content(file.getvalue().encode(encoding))) == records


@given(strategies.lists(strategies.text("0123456789.,-e xé", min_size=1, max_size=20)))
def test_every_row_is_imported_or_skipped(cells):
    lines = [f"1{cell}" for cell in cells]

    result = read_content("\n".join([HEADER, "55.7,37.6", *lines]))

    assert len(result.cameras) + len(result.skipped) == len(lines) + 1


@pytest.mark.parametrize(
    "header",
    [
        "Latitude,Longitude,Speed limit",
        "LAT,LNG,maxSpeed",
        "Y,X,limit",
        "CAMERA_LAT,CAMERA_LON,Posted speed",
        "decimalLatitude,decimalLongitude,limit",
        "Breitengrad,Laengengrad,Tempo",
        "Latitude (WGS84),Longitude (WGS84),Speed (km/h)",
        "latitud,longitud,velocidad",
        "Широта,Долгота,Ограничение скорости",
    ],
)
def test_usual_column_names_are_recognized(header):
    assert read_one_record(f"{header}\n55.7,37.6,60") == (55.7, 37.6, "fixed", None, 60)


def test_title_and_blank_rows_are_ignored():
    result = read_content("Cameras, spring edition\n\nlat;lon\n\n55,7;37,6\n;\n")

    assert [entry.location for entry in result.cameras] == ["line 5"]
    assert result.skipped == []


def test_legacy_encoding_is_read():
    text = (
        "Широта;Долгота;Тип;Адрес\n"
        "55,7;37,6;Стационарная камера;Улица Садовая, возле школы и остановки автобуса\n"
        "55,8;37,7;Камера на светофоре;Пересечение проспекта Мира и улицы Гагарина\n"
    )

    records = get_records(read_content(text.encode("cp1251")))

    assert [record.kind for record in records] == ["fixed", "red_light"]


def test_car_limit_is_preferred_to_lorry_limit():
    text = "lat,lon,vitesse_poids_lourds,vitesse_vehicules_legers\n48.1,2.3,70,90"

    assert read_one_record(text).speed_limit_kmh == 90


def test_id_column_that_mentions_speed_is_not_the_limit():
    assert read_one_record("speed_camera_id,lat,lon\n60,55.7,37.6").speed_limit_kmh is None


def test_mph_in_the_header_converts_the_limit():
    assert read_one_record("lat,lon,Limit (mph)\n51.5,-0.1,30").speed_limit_kmh == 48


def test_two_candidate_columns_are_refused_by_name():
    with pytest.raises(CommandError, match="'speed_day' and 'speed_night' could each be"):
        read_content("lat,lon,speed_day,speed_night\n55.7,37.6,60,40")


def test_mapping_names_columns_and_kinds():
    record = read_one_record(
        "north,east,class,direction\n55.7,37.6,B,90",
        columns={"lat": "north", "lon": "east", "kind": "class", "heading_deg": "direction"},
        kinds={"B": "red_light"},
    )

    assert record == (55.7, 37.6, "red_light", 90, None)


def test_mapped_column_that_the_file_lacks_is_refused():
    with pytest.raises(CommandError, match=r"columns\.kind is 'class', which the file lacks"):
        read_content("lat,lon\n55.7,37.6", columns={"kind": "class"})


def test_unmapped_direction_column_is_ignored_with_a_warning():
    result = read_content("lat,lon,direction\n55.7,37.6,90")

    assert get_records(result)[0].heading_deg is None
    assert "columns.heading_deg" in result.warnings[0].reason


@pytest.mark.parametrize(
    ("row", "expected_reason"),
    [
        ("95,37.6", "latitude is outside -90 to 90"),
        ("55.7,", "no longitude"),
        ("nan,37.6", "latitude 'nan' is not a number"),
        ("0,0", "position is 0, 0"),
        ("55.7,37.6,toll booth", "kind 'toll booth' is unknown"),
        ("55,7,37,6,fixed,90,60", "7 values for 5 columns"),
    ],
)
def test_invalid_row_is_skipped_with_its_line_and_reason(row, expected_reason):
    [problem] = read_content(f"{HEADER}\n55.7,37.6\n{row}").skipped

    assert problem.location == "line 3"
    assert problem.reason.startswith(expected_reason)


def test_unreadable_limit_keeps_the_camera():
    result = read_content("lat,lon,limit\n55.7,37.6,fast")

    assert get_records(result)[0].speed_limit_kmh is None
    assert result.warnings == [
        ("line 2", "speed limit 'fast' is not recognized; imported without it")
    ]


def test_terminal_escape_in_a_value_is_not_repeated_in_the_reason():
    [problem] = read_content("lat,lon\n55.7,37.6\n55.8,37.6\n\x1b[2J,37.6").skipped

    assert "\x1b" not in problem.reason


def test_unclosed_quotation_mark_is_refused_with_its_line():
    with pytest.raises(CommandError, match="line 3: a quotation mark is not closed"):
        read_content('lat,lon,name\n55.1,37.1,a\n55.2,37.2,"b\n55.3,37.3,c\n')


@pytest.mark.parametrize("heading_text", ["-1", "999"])
def test_placeholder_heading_is_not_a_direction(heading_text):
    assert read_one_record(f"lat,lon,heading\n55.7,37.6,{heading_text}").heading_deg is None


def test_mph_in_a_unit_column_converts_the_limit():
    assert read_one_record("lat,lon,limit,unit\n51.5,-0.1,30,MPH").speed_limit_kmh == 48


def test_kind_word_inside_another_word_is_not_matched():
    assert read_content("lat,lon,type\n55.7,37.6,Automobile").cameras == []
