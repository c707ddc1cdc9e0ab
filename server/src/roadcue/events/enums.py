from enum import StrEnum


class EventType(StrEnum):
    FIXED_CAMERA = "fixed_camera"
    MOBILE_RADAR = "mobile_radar"
    POLICE_CHECK = "police_check"
    CLOSURE = "closure"
    ROAD_WORKS = "road_works"
    ACCIDENT = "accident"
    HAZARD = "hazard"


class EventDirection(StrEnum):
    """The affected traffic, relative to the reporter's course."""

    SAME = "same"
    OPPOSITE = "opposite"
    BOTH = "both"


class EventState(StrEnum):
    ACTIVE = "active"
    HIDDEN = "hidden"
    EXPIRED = "expired"
    DELETED = "deleted"


class VoteValue(StrEnum):
    CONFIRM = "confirm"
    REFUTE = "refute"


class Emoji(StrEnum):
    THUMBS_UP = "👍"
    LAUGHING = "😂"
    ANGRY = "😡"
    THANKS = "🙏"
    POLICE_CAR = "🚓"
    WARNING = "⚠️"


class ReportOutcome(StrEnum):
    """`confirmed` and `already_reported` mean that the report merged into an existing event."""

    CREATED = "created"
    CONFIRMED = "confirmed"
    ALREADY_REPORTED = "already_reported"
