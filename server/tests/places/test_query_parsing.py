import pytest
from hypothesis import given
from hypothesis import strategies as st

from roadcue.geo import Position
from roadcue.places.coordinates import parse_position
from roadcue.places.query import parse_query
from roadcue.places.terms import extract_terms


async def test_s4_coordinates_find_that_point_without_a_map(client):
    response = await client.get("/places", params={"q": "55.7512, 37.6184"})

    [place] = response.json()["places"]
    assert (place["lat"], place["lon"], place["category"]) == (55.7512, 37.6184, "coordinates")


@pytest.mark.parametrize(
    "text",
    [
        "55.7512 37.6184",
        "55.7512,37.6184",
        "55,7512, 37,6184",
        "55,7512 37,6184",
        "55,7512,37,6184",
        "55,7512; 37,6184",
        " (55.7512, 37.6184) ",
        "55.7512° N, 37.6184° E",
        "N55.7512 E37.6184",
        "37.6184E 55.7512N",
        "55°45'04.32\"N 37°37'06.24\"E",
    ],
)
def test_s4_coordinate_spellings_give_the_same_point(text):
    position = parse_position(text)

    assert (position.lat, position.lon) == pytest.approx((55.7512, 37.6184))


@pytest.mark.parametrize("text", ["-23.55, -46.63", "−23,55 −46,63", "23.55 S 46.63 W"])
def test_southern_and_western_coordinates_are_negative(text):
    assert parse_position(text) == Position(lat=-23.55, lon=-46.63)


@pytest.mark.parametrize("text", ["12 14", "55,75", "95.1, 37.6", "55.7, 190.1", "Route 1.5, 2.5"])
def test_other_numbers_are_not_coordinates(text):
    assert parse_position(text) is None


@given(st.floats(-90, 90), st.floats(-180, 180))
def test_formatted_coordinates_parse_back(lat, lon):
    position = parse_position(f"{lat:.6f}, {lon:.6f}")

    assert (position.lat, position.lon) == pytest.approx((lat, lon), abs=1e-6)


@given(st.text("aeouAÄöüßéçёЁйк 019-./'’", max_size=20))
def test_query_and_name_with_the_same_text_have_the_same_terms(text):
    assert [token.term for token in parse_query(text)] == extract_terms(text)
