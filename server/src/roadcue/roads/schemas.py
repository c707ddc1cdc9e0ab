"""The wire format of approach maps. The app's `src/engine/roads` is its only reader."""

from pydantic import BaseModel, Field


class ApproachMap(BaseModel):
    """The roads that lead to a set of cameras or events, and the roads easily mistaken for them."""

    roads: list[str] = Field(description="One encoded record for each road.")
    cells: dict[str, list[int]] = Field(description="Indexes in `roads`, by 0.01° grid cell.")
    target_ids: list[str] = Field(description="The targets that lie on a mapped road.")
