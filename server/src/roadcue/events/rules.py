"""The constants and pure rules of road events."""

from datetime import timedelta

from roadcue.events.enums import EventDirection, EventType
from roadcue.geo import get_angle_difference_deg

LIFETIME_BY_TYPE = {
    EventType.MOBILE_RADAR: timedelta(hours=2),
    EventType.POLICE_CHECK: timedelta(hours=2),
    EventType.ACCIDENT: timedelta(hours=3),
    EventType.HAZARD: timedelta(hours=6),
    EventType.CLOSURE: timedelta(hours=24),
    EventType.ROAD_WORKS: timedelta(hours=72),
    EventType.FIXED_CAMERA: timedelta(days=7),
}

MAX_COMMENT_LENGTH = 140
MAX_REPORT_DISTANCE_M = 1000
MAX_VOTE_DISTANCE_M = 2000
MAX_WRITE_AGE_S = 24 * 3600
DUPLICATE_RADIUS_M = 150
HEADING_TOLERANCE_DEG = 45
HIDING_REFUTE_MARGIN = 3

MAX_REPORT_COUNT = 10
REPORT_LIMIT_WINDOW = timedelta(hours=1)

DEFAULT_RADIUS_M = 20_000
MAX_RADIUS_M = 50_000
MAX_RESULT_COUNT = 500


def get_traffic_heading_deg(direction: EventDirection, heading_deg: float | None) -> float | None:
    """Return the heading of the affected traffic, or None when every direction is affected."""
    if heading_deg is None or direction is EventDirection.BOTH:
        return None
    return (heading_deg + (180 if direction is EventDirection.OPPOSITE else 0)) % 360


def is_heading_covered(event_heading_deg: float | None, report_heading_deg: float | None) -> bool:
    """Return whether an event already alerts all traffic that a duplicate report is about."""
    if event_heading_deg is None:
        return True
    return (
        report_heading_deg is not None
        and get_angle_difference_deg(event_heading_deg, report_heading_deg) <= HEADING_TOLERANCE_DEG
    )
