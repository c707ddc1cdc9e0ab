"""Camera tables. Imports write the source tables, and `rebuild_tiles` derives the others."""

from datetime import datetime

from geoalchemy2 import Geography, WKBElement
from sqlalchemy import Computed, Enum, Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from roadcue.cameras.schemas import CameraKind
from roadcue.database import Base


class CameraSource(Base):
    __tablename__ = "camera_sources"

    name: Mapped[str] = mapped_column(primary_key=True)
    imported_at: Mapped[datetime]
    # The HTTP validators apply only while the source's configuration has this digest.
    config_digest: Mapped[str]
    etag: Mapped[str | None]
    last_modified: Mapped[str | None]


class CameraColumns:
    id: Mapped[str] = mapped_column(primary_key=True)
    source: Mapped[str] = mapped_column(index=True)
    lat: Mapped[float]
    lon: Mapped[float]
    kind: Mapped[CameraKind] = mapped_column(
        Enum(CameraKind, native_enum=False, values_callable=lambda kinds: list(map(str, kinds)))
    )
    heading_deg: Mapped[float | None]
    speed_limit_kmh: Mapped[int | None]
    updated_at: Mapped[datetime]


class SourceCamera(CameraColumns, Base):
    """A camera as one source lists it."""

    __tablename__ = "source_cameras"


class SourceSection(Base):
    """An average-speed section as one source lists it."""

    __tablename__ = "source_sections"

    id: Mapped[str] = mapped_column(primary_key=True)
    source: Mapped[str] = mapped_column(index=True)
    speed_limit_kmh: Mapped[int | None]
    polyline: Mapped[list[list[float]]] = mapped_column(JSONB)
    updated_at: Mapped[datetime]


class ServedCamera(CameraColumns, Base):
    """A camera as drivers get it, after duplicates from several sources are merged."""

    __tablename__ = "served_cameras"
    __table_args__ = (Index(None, "location", postgresql_using="gist"),)

    tile: Mapped[str] = mapped_column(index=True)
    location: Mapped[WKBElement] = mapped_column(
        Geography("POINT", srid=4326, spatial_index=False),
        Computed("ST_Point(lon, lat, 4326)::geography", persisted=True),
        deferred=True,
    )


class StoredTile(Base):
    """A ready response body. A tile without cameras and sections has no row."""

    __tablename__ = "camera_tiles"

    tile: Mapped[str] = mapped_column(primary_key=True)
    version: Mapped[str]
    # Digest of the cameras and sections alone, which is known before approaches are computed.
    input_digest: Mapped[str]
    gzip_body: Mapped[bytes]
