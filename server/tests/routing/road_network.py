"""The map that the routing tests share. Each group of roads is far from the others."""

from tests.support.osm import OsmBuilder

EAST, WEST = 90, 270
network = OsmBuilder()

# Main Street runs east. A longer bypass leaves it at 1000 and rejoins it at 2000.
MAIN_START, MAIN_END, SIDE_END = (100, 0), (2900, 0), (2000, -900)
network.add_road([(0, 0), (1000, 0)], name="Main Street")
network.add_road(
    [(1000, 0), (2000, 0)],
    name="Main Street",
    **{"lanes": "4", "lanes:forward": "2", "turn:lanes:forward": "left;through|right"},
)
network.add_road([(2000, 0), (2500, 0), (3000, 0)], name="Main Street")
network.add_road([(1000, 0), (1000, 200), (2000, 200), (2000, 0)], name="Bypass")
network.add_road([(2000, 0), (2000, -1000)], name="Side Street", highway="secondary")
network.add_road([(2500, 0), (2500, -100)], highway="service")
network.add_road([(500, -300), (500, 300)], name="Overpass", bridge="yes", layer="1")

# A divided highway, with a frontage road south of its eastbound carriageway.
EASTBOUND_Y, WESTBOUND_Y, FRONTAGE_Y = -10_000, -9_980, -10_018
HIGHWAY_START, HIGHWAY_END = (100, EASTBOUND_Y), (2900, EASTBOUND_Y)
HIGHWAY_TAGS = {"highway": "trunk", "oneway": "yes", "name": "Highway"}
network.add_road([(x, EASTBOUND_Y) for x in (0, 1000, 2000, 3000)], **HIGHWAY_TAGS)
network.add_road([(3000, EASTBOUND_Y), (3000, WESTBOUND_Y)], **HIGHWAY_TAGS)
network.add_road([(3000, WESTBOUND_Y), (0, WESTBOUND_Y)], **HIGHWAY_TAGS)
network.add_road([(0, WESTBOUND_Y), (0, EASTBOUND_Y)], **HIGHWAY_TAGS)
network.add_road(
    [(1000, EASTBOUND_Y), (1100, FRONTAGE_Y), (1900, FRONTAGE_Y), (2000, EASTBOUND_Y)],
    highway="tertiary",
    oneway="yes",
)

# A roundabout with four arms.
RING = [(20_000, -30), (20_030, 0), (20_000, 30), (19_970, 0)]
ARM_ENDS = [(20_000, -500), (20_500, 0), (20_000, 500), (19_500, 0)]
network.add_road([*RING, RING[0]], junction="roundabout")
for ring_point, arm_end in zip(RING, ARM_ENDS, strict=True):
    network.add_road([ring_point, arm_end])

# Of two roads, the shorter changes its name often, which Valhalla penalizes without adding time.
FORK_START, FORK_END = (39_900, 0), (43_100, 0)
network.add_road([FORK_START, (40_000, 0)])
for east_m in range(40_000, 43_000, 300):
    network.add_road([(east_m, 0), (east_m + 300, 0)], name=f"Part {east_m}")
network.add_road([(40_000, 0), (41_500, 600), (43_000, 0)], name="Long Road")
network.add_road([(43_000, 0), FORK_END])


async def post_route_request(client, origin, destination, **fields):
    endpoints = {
        "origin": network.get_position(origin),
        "destination": network.get_position(destination),
    }
    return await client.post("/routes", json=endpoints | fields)


async def fetch_best_route(client, origin, destination, **fields):
    response = await post_route_request(client, origin, destination, **fields)
    return response.raise_for_status().json()["routes"][0]


def list_street_names(route):
    return [step["street_name"] for step in route["steps"]]
