"""The rules that decide which of the nearby roads a camera or an event belongs to."""

from roadcue.routing.graph import RoadPoint

ON_ROAD_TOLERANCE_M = 0.5
# Roads whose costs are within this ratio of the lowest cannot be told apart.
AMBIGUOUS_COST_RATIO = 1.3
# A point beside a main road is often closer to a driveway or a side street than to that road.
DISTANCE_FACTOR_BY_ROAD_CLASS = {"service_other": 8, "residential": 2, "unclassified": 2}
MAX_ROADSIDE_DISTANCE_M = 14
ROAD_CLASSES_BY_IMPORTANCE = (
    *("service_other", "residential", "unclassified", "tertiary"),
    *("secondary", "primary", "trunk", "motorway"),
)


def select_camera_roads(road_points: list[RoadPoint]) -> list[RoadPoint]:
    """Return the closest roads, and a larger road if the camera stands at its side.

    A pole between a highway and its frontage road is closer to the latter but watches the former.
    """
    closest_points = select_closest_roads(road_points)
    if all(item.distance_m <= ON_ROAD_TOLERANCE_M for item in closest_points):
        return closest_points
    closest_importance = max(map(get_importance, closest_points))
    return closest_points + [
        item
        for item in road_points
        if item.distance_m <= MAX_ROADSIDE_DISTANCE_M and get_importance(item) > closest_importance
    ]


def select_closest_roads(road_points: list[RoadPoint]) -> list[RoadPoint]:
    min_cost_m = min(map(get_cost_m, road_points), default=0)
    max_cost_m = min_cost_m * AMBIGUOUS_COST_RATIO + ON_ROAD_TOLERANCE_M
    return [item for item in road_points if get_cost_m(item) <= max_cost_m]


def get_cost_m(road_point: RoadPoint) -> float:
    return road_point.distance_m * DISTANCE_FACTOR_BY_ROAD_CLASS.get(road_point.road_class, 1)


def get_importance(road_point: RoadPoint) -> float:
    """Rank a road by its class, and a ramp just below the road that it serves."""
    return ROAD_CLASSES_BY_IMPORTANCE.index(road_point.road_class) - road_point.is_ramp / 2
