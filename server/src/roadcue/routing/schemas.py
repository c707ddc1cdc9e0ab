"""Bodies of the routing API."""

from enum import StrEnum
from typing import Literal

from pydantic import BaseModel, Field

from roadcue.geo import Heading, Position, get_distance_m

type Language = Literal["en", "ru"]


class Maneuver(StrEnum):
    DEPART = "depart"
    ARRIVE = "arrive"
    STRAIGHT = "straight"
    SLIGHT_LEFT = "slight_left"
    SLIGHT_RIGHT = "slight_right"
    LEFT = "left"
    RIGHT = "right"
    SHARP_LEFT = "sharp_left"
    SHARP_RIGHT = "sharp_right"
    UTURN_LEFT = "uturn_left"
    UTURN_RIGHT = "uturn_right"
    KEEP_LEFT = "keep_left"
    KEEP_RIGHT = "keep_right"
    EXIT_LEFT = "exit_left"
    EXIT_RIGHT = "exit_right"
    MERGE = "merge"
    ROUNDABOUT = "roundabout"
    ROUNDABOUT_EXIT = "roundabout_exit"
    FERRY = "ferry"


class RouteRequest(BaseModel):
    origin: Position
    destination: Position
    heading_deg: Heading | None = Field(None, description="The car's course at the origin.")
    language: Language = "en"

    @property
    def span_m(self) -> float:
        """The straight-line distance from the origin to the destination."""
        origin, destination = self.origin, self.destination
        return get_distance_m(origin.lat, origin.lon, destination.lat, destination.lon)


class Lane(BaseModel):
    directions: list[Maneuver]
    active_direction: Maneuver | None = Field(description="Null for a lane not to be used.")


class RouteStep(BaseModel):
    maneuver: Maneuver
    polyline_index: int = Field(description="The point of the route where the maneuver happens.")
    distance_m: int = Field(description="The distance from this maneuver to the next.")
    duration_s: int = Field(description="The driving time from this maneuver to the next.")
    street_name: str | None = Field(description="The road that the maneuver leads onto.")
    instruction: str
    spoken_alert: str = Field(description="The advance prompt, without a distance.")
    spoken_instruction: str = Field(description="The prompt just before the maneuver.")
    roundabout_exit: int | None
    lanes: list[Lane] = Field(description="The lanes before the maneuver, from left to right.")


class Route(BaseModel):
    origin: Position
    destination: Position
    polyline: list[tuple[float, float]] = Field(description="Points as [lat, lon].")
    distance_m: int
    duration_s: int
    camera_ids: list[str] = Field(description="Cameras that enforce the route, in driving order.")
    camera_distances_m: list[int] = Field(description="Each camera's distance along the route.")
    event_ids: list[str] = Field(description="Active events on the route, in driving order.")
    steps: list[RouteStep]


class RouteList(BaseModel):
    routes: list[Route]
