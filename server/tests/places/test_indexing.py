import pytest

SQUARE = [(0, 0), (100, 0), (100, 100), (0, 100), (0, 0)]
ADDRESS_TAGS = {"addr:street": "High Street", "addr:housenumber": "5"}


def get_position(place):
    return {"lat": place["lat"], "lon": place["lon"]}


async def test_poi_has_a_name_an_address_line_and_a_category(osm, search):
    osm.add_node((0, 500), {"place": "town", "name": "Ashford"})
    osm.add_node((0, 0), {"amenity": "pharmacy", "name": "Boots", **ADDRESS_TAGS})

    assert await search("boots") == [
        {
            "name": "Boots",
            "address": "High Street, 5, Ashford",
            "category": "health",
            **osm.get_position((0, 0)),
        }
    ]


async def test_city_tag_overrides_the_nearest_town(osm, search):
    osm.add_node((0, 500), {"place": "town", "name": "Ashford"})
    osm.add_node((0, 0), {**ADDRESS_TAGS, "addr:city": "Bexley"})

    assert (await search("high street 5"))[0]["address"] == "Bexley"


async def test_building_is_found_at_its_center(osm, search):
    osm.add_way(SQUARE, {"building": "yes", **ADDRESS_TAGS})

    assert get_position((await search("high street 5"))[0]) == pytest.approx(
        osm.get_position((50, 50)), abs=1e-6
    )


async def test_multipolygon_building_is_found(osm, search):
    outline_id = osm.add_way(SQUARE, {})
    osm.add_relation([("w", outline_id, "outer")], {"type": "multipolygon", **ADDRESS_TAGS})

    assert (await search("high street 5"))[0]["category"] == "address"


async def test_building_with_missing_nodes_is_found(osm, search):
    osm.add_way(SQUARE, {"building": "yes", **ADDRESS_TAGS})

    places = await search("high street 5", missing_points=[(0, 0), (100, 0)])

    assert places[0]["category"] == "address"


async def test_house_takes_its_street_from_a_relation(osm, search):
    house_id = osm.add_node((0, 0), {"addr:housenumber": "3"})
    osm.add_relation([("n", house_id, "house")], {"type": "associatedStreet", "name": "Rue Haute"})

    assert (await search("3 rue haute"))[0]["name"] == "Rue Haute, 3"


async def test_address_shared_by_a_building_and_its_shop_is_listed_once(osm, search):
    osm.add_node((10, 10), {"shop": "bakery", **ADDRESS_TAGS})
    osm.add_way(SQUARE, {"building": "yes", **ADDRESS_TAGS})

    places = await search("high street 5")

    assert [place["category"] for place in places] == ["address", "street"]


async def test_segments_of_one_street_are_listed_once(osm, search):
    for east_m in range(0, 3_000, 300):
        osm.add_road([(east_m, 0), (east_m + 300, 0)], name="High Street")

    assert len(await search("high street")) == 1
