from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import BaseModel, BeforeValidator, ConfigDict, Field

from roadcue.cameras.schemas import CameraKind
from roadcue.events.enums import EventType
from roadcue.users.text import normalize_text

DEFAULT_CURSOR_ID = "arrow"


class User(BaseModel):
    """The caller's own account. Other drivers only ever see its `id` and `nickname`."""

    id: UUID
    nickname: str
    email: str | None
    cursor_id: str
    created_at: datetime
    reports_last_hour: int
    is_suspended: bool


class UserUpdate(BaseModel):
    nickname: Annotated[str, Field(min_length=3, max_length=20), BeforeValidator(normalize_text)]


class Settings(BaseModel):
    model_config = ConfigDict(from_attributes=True)

    sound: bool
    voice: bool
    turn_voice: bool
    tolerance_kmh: int = Field(ge=0, le=20)
    enabled_types: list[CameraKind | EventType] = Field(max_length=len(CameraKind) + len(EventType))
    # Not an enum, so that an app release can add a cursor without a server release.
    cursor_id: str = Field(pattern=r"^[a-z0-9_-]{1,32}$")


class StoredSettings(BaseModel):
    settings: Settings | None = Field(description="Null until the account saves its settings.")
