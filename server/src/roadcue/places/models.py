"""The search tables, which `import-map` replaces."""

from sqlalchemy import ForeignKey, Index, Text
from sqlalchemy.dialects.postgresql import ARRAY, TSVECTOR
from sqlalchemy.orm import Mapped, mapped_column

from roadcue.database import Base


class IndexedPlace(Base):
    """A street, a settlement or a point of interest."""

    __tablename__ = "places"
    __table_args__ = (Index(None, "search_vector", postgresql_using="gin"),)

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    lat: Mapped[float]
    lon: Mapped[float]
    importance: Mapped[float]
    name_term_count: Mapped[int]
    category: Mapped[str]
    name: Mapped[str]
    address: Mapped[str]
    # Each name of the place, as terms separated by spaces.
    aliases: Mapped[list[str]] = mapped_column(ARRAY(Text))
    # The terms of the aliases, marked terms of the place's surroundings, and its area term.
    search_vector: Mapped[str] = mapped_column(TSVECTOR)


class House(Base):
    __tablename__ = "houses"

    street_id: Mapped[int] = mapped_column(
        ForeignKey(IndexedPlace.id, ondelete="CASCADE"), primary_key=True
    )
    # For the label "29 к2", `number` is "29" and `suffix` is "k2".
    number: Mapped[str] = mapped_column(primary_key=True)
    house_index: Mapped[int] = mapped_column(primary_key=True)
    suffix: Mapped[str]
    label: Mapped[str]
    address: Mapped[str]
    lat: Mapped[float]
    lon: Mapped[float]


class SearchTerm(Base):
    """The vocabulary of the map, against which typos are corrected."""

    __tablename__ = "search_terms"

    term: Mapped[str] = mapped_column(Text(collation="C"), primary_key=True)
