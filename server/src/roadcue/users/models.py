from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ARRAY, ForeignKey, Text
from sqlalchemy.orm import Mapped, mapped_column

from roadcue.database import Base


class Account(Base):
    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    nickname: Mapped[str]
    email: Mapped[str | None] = mapped_column(unique=True)
    google_subject: Mapped[str | None] = mapped_column(unique=True)
    created_at: Mapped[datetime]
    suspended_at: Mapped[datetime | None]
    reinstated_at: Mapped[datetime | None]


class AccountSettings(Base):
    __tablename__ = "settings"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey(Account.id, ondelete="CASCADE"), primary_key=True
    )
    sound: Mapped[bool]
    voice: Mapped[bool]
    turn_voice: Mapped[bool]
    tolerance_kmh: Mapped[int]
    enabled_types: Mapped[list[str]] = mapped_column(ARRAY(Text))
    cursor_id: Mapped[str]
