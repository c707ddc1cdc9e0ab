"""The drivable ways of the imported map."""

from geoalchemy2 import Geometry, WKBElement
from sqlalchemy import BigInteger, Index, SmallInteger
from sqlalchemy.orm import Mapped, mapped_column

from roadcue.database import Base


class Road(Base):
    """One OSM way. Roads that share a vertex are connected there."""

    __tablename__ = "roads"
    __table_args__ = (Index(None, "line", postgresql_using="gist"),)

    id: Mapped[int] = mapped_column(BigInteger, primary_key=True, autoincrement=False)
    # 0 is a motorway, and minor roads have higher values.
    rank: Mapped[int] = mapped_column(SmallInteger)
    name: Mapped[str]
    is_link: Mapped[bool]
    # A one-way road is driven in the order of its vertices.
    is_oneway: Mapped[bool]
    is_tunnel: Mapped[bool]
    line: Mapped[WKBElement] = mapped_column(Geometry("LINESTRING", 4326, spatial_index=False))
