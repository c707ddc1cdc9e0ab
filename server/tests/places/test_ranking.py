import pytest

from roadcue.places.candidates import MIN_NEARBY_CANDIDATE_COUNT
from roadcue.places.schemas import MAX_QUERY_LENGTH
from roadcue.places.service import MAX_RESULT_COUNT


def add_house(osm, point, street, house_number):
    osm.add_node(point, {"addr:street": street, "addr:housenumber": house_number})


def add_cafe(osm, point, name):
    osm.add_node(point, {"amenity": "cafe", "name": name})


def list_values(places, field):
    return [place[field] for place in places]


@pytest.fixture
def two_towns(osm):
    for east_m, name in ((0, "Ashford"), (4_000, "Bexley")):
        osm.add_node((east_m, 100), {"place": "town", "name": name})
        add_house(osm, (east_m, 0), "High Street", "5")


@pytest.mark.usefixtures("two_towns")
async def test_nearer_of_two_equal_names_comes_first(search):
    places = await search("High Street 5", point=(3_500, 0))

    assert list_values(places, "address")[:2] == ["Bexley", "Ashford"]


@pytest.mark.usefixtures("two_towns")
async def test_named_town_outranks_distance(search):
    places = await search("High Street 5, Bexley")

    assert places[0]["address"] == "Bexley"


@pytest.mark.usefixtures("two_towns")
async def test_town_name_alone_finds_only_the_town(search):
    assert list_values(await search("Bexley"), "category") == ["settlement"]


@pytest.mark.usefixtures("two_towns")
async def test_unmapped_house_number_finds_the_street(search):
    places = await search("High Street 99")

    assert (places[0]["name"], places[0]["category"]) == ("High Street", "street")


@pytest.mark.usefixtures("two_towns")
async def test_search_works_without_a_position(search):
    assert list_values(await search("Ashford", point=None), "name") == ["Ashford"]


async def test_every_prefix_of_a_name_finds_it(osm, search):
    name = "Дом на Набережной 2"
    add_cafe(osm, (0, 0), name)

    for length in range(1, len(name) + 1):
        assert list_values(await search(name[:length]), "name") == [name], name[:length]


async def test_word_order_does_not_matter(osm, search):
    add_cafe(osm, (0, 0), "Golden Rose")

    assert list_values(await search("rose golden"), "name") == ["Golden Rose"]


async def test_exact_name_outranks_a_nearer_partial_match(osm, search):
    add_cafe(osm, (0, 0), "Rose Garden Tea Room")
    add_cafe(osm, (5_000, 0), "Rose")

    assert list_values(await search("rose"), "name") == ["Rose", "Rose Garden Tea Room"]


async def test_far_city_outranks_a_near_cafe_of_the_same_name(osm, search):
    add_cafe(osm, (0, 0), "Kazan")
    osm.add_node((700_000, 0), {"place": "city", "name": "Kazan", "population": "1 300 000"})

    assert list_values(await search("kazan"), "category") == ["settlement", "food"]


async def test_kind_of_place_finds_the_nearest_of_that_kind(osm, search):
    osm.add_node((2_000, 0), {"amenity": "fuel", "name": "Far"})
    osm.add_node((500, 0), {"amenity": "fuel", "brand": "Near"})

    assert list_values(await search("заправка"), "name") == ["Near", "Far"]


async def test_translated_name_finds_the_local_name(osm, search):
    osm.add_road([(0, 0), (100, 0)], name="Тверская улица", **{"name:en": "Tverskaya Street"})
    add_house(osm, (50, 20), "Тверская улица", "7")

    assert (await search("tverskaya 7"))[0]["name"] == "Тверская улица, 7"


async def test_result_count_is_limited(osm, search):
    for index in range(MAX_RESULT_COUNT + 1):
        add_cafe(osm, (index * 500, 0), "Bean")

    assert len(await search("bean")) == MAX_RESULT_COUNT


async def test_first_letter_finds_a_far_city_among_many_near_matches(osm, search):
    for index in range(MIN_NEARBY_CANDIDATE_COUNT):
        add_cafe(osm, (index * 10, 0), f"Kiosk {index}")
    osm.add_node((30_000, 0), {"place": "city", "name": "Kazan", "population": "1300000"})

    assert (await search("k"))[0]["name"] == "Kazan"


async def test_first_letter_finds_a_far_place_when_none_is_near(osm, search):
    add_cafe(osm, (30_000, 0), "Kiosk")

    assert list_values(await search("k"), "name") == ["Kiosk"]


async def test_text_without_a_match_finds_nothing(osm, search):
    add_cafe(osm, (0, 0), "Bean")

    for text in ("xylophone", " ", "\x00", "'); DROP TABLE places; --", "\\ & | ! :* ''", "🚗 ½ ²"):
        assert await search(text) == []


async def test_overlong_query_is_refused(client):
    response = await client.get("/places", params={"q": "a" * (MAX_QUERY_LENGTH + 1)})

    assert (response.status_code, response.json()["code"]) == (422, "invalid_request")


async def test_search_without_a_map_says_so(client):
    response = await client.get("/places", params={"q": "High Street"})

    assert (response.status_code, response.json()["code"]) == (503, "no_map")


async def test_place_without_an_address_is_found_by_the_street_beside_it(osm, search):
    for north_m, street in ((0, "Oak Street"), (1000, "Elm Street")):
        osm.add_node((0, north_m), {"addr:street": street, "addr:housenumber": "1"})
        osm.add_node((20, north_m), {"amenity": "pharmacy", "name": f"Chemist {north_m}"})

    assert (await search("pharmacy on elm"))[0]["name"] == "Chemist 1000"


@pytest.mark.parametrize(
    "text", ["gasolinera", "benzinera", "posto de gasolina", "station service"]
)
async def test_kind_of_place_is_found_in_the_languages_of_the_lexicon(osm, search, text):
    osm.add_node((0, 0), {"amenity": "fuel", "name": "Acme"})

    assert [place["name"] for place in await search(text)] == ["Acme"]
