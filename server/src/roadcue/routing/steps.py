"""Conversion of Valhalla maneuvers to route steps."""

from roadcue.routing.graph import ValhallaJson
from roadcue.routing.schemas import Lane, Maneuver, RouteStep

# Valhalla's maneuver types. The others, such as "continue" and "stay straight", are straight.
MANEUVER_BY_TYPE = {
    **dict.fromkeys((1, 2, 3), Maneuver.DEPART),
    **dict.fromkeys((4, 5, 6), Maneuver.ARRIVE),
    9: Maneuver.SLIGHT_RIGHT,
    10: Maneuver.RIGHT,
    11: Maneuver.SHARP_RIGHT,
    12: Maneuver.UTURN_RIGHT,
    13: Maneuver.UTURN_LEFT,
    14: Maneuver.SHARP_LEFT,
    15: Maneuver.LEFT,
    16: Maneuver.SLIGHT_LEFT,
    **dict.fromkeys((18, 20), Maneuver.EXIT_RIGHT),
    **dict.fromkeys((19, 21), Maneuver.EXIT_LEFT),
    23: Maneuver.KEEP_RIGHT,
    24: Maneuver.KEEP_LEFT,
    **dict.fromkeys((25, 37, 38), Maneuver.MERGE),
    26: Maneuver.ROUNDABOUT,
    27: Maneuver.ROUNDABOUT_EXIT,
    28: Maneuver.FERRY,
}

# The bits of Valhalla's lane masks, from left to right. Unmarked and merging lanes go straight.
LANE_MASK_BY_DIRECTION = {
    Maneuver.UTURN_LEFT: 256,
    Maneuver.SHARP_LEFT: 4,
    Maneuver.LEFT: 8,
    Maneuver.SLIGHT_LEFT: 16,
    Maneuver.STRAIGHT: 1 | 2 | 512 | 1024,
    Maneuver.SLIGHT_RIGHT: 32,
    Maneuver.RIGHT: 64,
    Maneuver.SHARP_RIGHT: 128,
}


def create_step(maneuver: ValhallaJson) -> RouteStep:
    street_names = maneuver.get("begin_street_names") or maneuver.get("street_names")
    # Valhalla's Russian text keeps the full stop of a sentence that it joins to the next.
    spoken_instruction = maneuver["verbal_pre_transition_instruction"].replace("., ", ", ")
    lanes = [create_lane(lane) for lane in maneuver.get("lanes", ())]
    return RouteStep(
        maneuver=MANEUVER_BY_TYPE.get(maneuver["type"], Maneuver.STRAIGHT),
        polyline_index=maneuver["begin_shape_index"],
        distance_m=round(maneuver["length"] * 1000),
        duration_s=round(maneuver["time"]),
        street_name=street_names[0] if street_names else None,
        instruction=maneuver["instruction"],
        spoken_alert=maneuver.get("verbal_transition_alert_instruction", maneuver["instruction"]),
        spoken_instruction=spoken_instruction,
        roundabout_exit=maneuver.get("roundabout_exit_count"),
        lanes=lanes if any(lane.active_direction for lane in lanes) else [],
    )


def create_lane(lane: ValhallaJson) -> Lane:
    # "valid" lanes allow this maneuver, and "active" lanes also suit the following one.
    usable_directions = get_lane_directions(lane.get("active") or lane.get("valid", 0))
    return Lane(
        directions=get_lane_directions(lane["directions"]) or [Maneuver.STRAIGHT],
        active_direction=next(iter(usable_directions), None),
    )


def get_lane_directions(lane_mask: int) -> list[Maneuver]:
    return [direction for direction, mask in LANE_MASK_BY_DIRECTION.items() if lane_mask & mask]
