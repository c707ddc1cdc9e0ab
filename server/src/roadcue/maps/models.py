"""The imported map and its routing graph, stored in the database so that every host can read it."""

import uuid
from datetime import datetime

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from roadcue.database import Base


class ImportedMap(Base):
    """The map being served. The table has at most one row, and each import gets a new id."""

    __tablename__ = "maps"

    id: Mapped[uuid.UUID] = mapped_column(primary_key=True, default=uuid.uuid4)
    file_name: Mapped[str]
    imported_at: Mapped[datetime]


class GraphChunk(Base):
    """A consecutive part of the map's Valhalla tile archive."""

    __tablename__ = "graph_chunks"

    map_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey(ImportedMap.id, ondelete="CASCADE"), primary_key=True
    )
    chunk_index: Mapped[int] = mapped_column(primary_key=True)
    content: Mapped[bytes]
