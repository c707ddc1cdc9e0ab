"""The body of `GET /cameras`."""

from datetime import datetime
from enum import StrEnum

from pydantic import BaseModel, ConfigDict, Field

from roadcue.roads.schemas import ApproachMap


class CameraKind(StrEnum):
    FIXED = "fixed"
    MOBILE_FIXED_SPOT = "mobile_fixed_spot"
    AVERAGE_SPEED = "average_speed"
    RED_LIGHT = "red_light"


class Camera(BaseModel):
    model_config = ConfigDict(from_attributes=True)

    id: str
    lat: float
    lon: float
    kind: CameraKind
    heading_deg: float | None = Field(description="Direction of the enforced traffic; null is any.")
    speed_limit_kmh: int | None
    source: str
    updated_at: datetime


class Section(BaseModel):
    """An average-speed section. Every tile that it crosses holds all of it."""

    model_config = ConfigDict(from_attributes=True)

    id: str
    speed_limit_kmh: int | None
    polyline: list[tuple[float, float]] = Field(description="[lat, lon] in driving direction.")


class CameraTile(BaseModel):
    tile: str = Field(description="The south-west corner, as `55.5,37`.")
    version: str = Field(description="Changes only with the content. The ETag holds it too.")
    cameras: list[Camera]
    sections: list[Section]
    approaches: ApproachMap | None = Field(description="Null where the server has no map.")
