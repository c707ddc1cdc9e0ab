"""The wire format of approach maps. The app's `src/engine/roads` is its only reader."""

from pydantic import BaseModel, Field


class ApproachMap(BaseModel):
    """The roads that lead to a set of cameras or events, and the roads easily mistaken for them.

    Shape `i` is driven forward as road `2i` and backward as road `2i + 1`. The layout is columnar
    and stores differences, because that compresses best.
    """

    origin: list[float] = Field(description="The `[lat, lon]` that all shapes are relative to.")
    shapes: list[str] = Field(description="Encoded polylines with precision 5.")
    flags: list[int] = Field(description="By shape: 1 for one-way, plus 2 for a tunnel.")
    continuations: list[list[int]] = Field(
        description="By road: where a car that keeps going is at its end, as the difference of "
        "the road ids and an offset in meters. Empty when that leads to no target."
    )
    marks: list[list[int]] = Field(
        description="By road: groups of four. An index in `target_ids`; an offset in meters; 0 for "
        "a target at that offset, or else the angle in degrees of the turn there that leads to it; "
        "and the target's distance from the offset in meters."
    )
    cells: dict[str, list[int]] = Field(
        description="By 0.005° cell, as `row,column`: differences of the indexes of nearby shapes."
    )
    target_ids: list[str] = Field(description="The targets that lie on a mapped road.")
