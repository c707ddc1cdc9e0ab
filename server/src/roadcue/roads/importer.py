"""Import of the drivable roads of an OSM file."""

from collections.abc import Iterator, Mapping
from itertools import batched, groupby
from pathlib import Path

import osmium
from osmium.osm import TagList, Way
from rich.progress import Progress
from sqlalchemy import delete, insert, text
from sqlalchemy.ext.asyncio import AsyncSession

from roadcue.roads.models import Road

RANKS_BY_HIGHWAY = {
    "motorway": 0,
    "trunk": 1,
    "primary": 2,
    "secondary": 3,
    "tertiary": 4,
    "unclassified": 5,
    "residential": 5,
    "road": 5,
    "living_street": 6,
}
INSERT_BATCH_SIZE = 5000


def get_driving_direction(tags: TagList | Mapping[str, str]) -> int:
    """Return 1 or -1 for a way that is driven only along or against its nodes, else 0."""
    oneway = tags.get("oneway")
    if oneway is None:
        is_roundabout = tags.get("junction") in {"roundabout", "circular"}
        return int(is_roundabout or tags.get("highway") == "motorway")
    return {"yes": 1, "true": 1, "1": 1, "-1": -1, "reverse": -1}.get(oneway, 0)


def read_way_lines(way: Way) -> Iterator[list[str]]:
    """Yield each run of located nodes as WKT points. A clipped extract lacks some nodes."""
    points = [f"{node.lon} {node.lat}" if node.location.valid() else "" for node in way.nodes]
    for is_located, run in groupby(points, key=bool):
        distinct_points = [point for point, _ in groupby(run)]
        if is_located and len(distinct_points) > 1:
            yield distinct_points


def read_road_rows(osm_path: Path) -> Iterator[dict[str, object]]:
    highways = [name + suffix for name in RANKS_BY_HIGHWAY for suffix in ("", "_link")]
    ways = (
        osmium.FileProcessor(osm_path, osmium.osm.NODE | osmium.osm.WAY)
        .with_locations()
        .with_filter(osmium.filter.EntityFilter(osmium.osm.WAY))
        .with_filter(osmium.filter.TagFilter(*(("highway", highway) for highway in highways)))
    )
    for way in ways:
        if not isinstance(way, Way) or way.tags.get("area") == "yes":
            continue
        highway = way.tags["highway"]
        direction = get_driving_direction(way.tags)
        for points in read_way_lines(way):
            yield {
                "rank": RANKS_BY_HIGHWAY[highway.removesuffix("_link")],
                "name": way.tags.get("name") or way.tags.get("ref") or "",
                "is_link": highway.endswith("_link"),
                "is_oneway": direction != 0,
                "is_tunnel": way.tags.get("tunnel") == "yes",
                "line": f"SRID=4326;LINESTRING({','.join(points[:: direction or 1])})",
            }


async def import_roads(session: AsyncSession, osm_path: Path, progress: Progress) -> int:
    """Replace the roads with those of `osm_path` and return their count."""
    task_id = progress.add_task("Importing roads", total=None)
    await session.execute(delete(Road))
    road_count = 0
    for rows in batched(enumerate(read_road_rows(osm_path)), INSERT_BATCH_SIZE):
        await session.execute(insert(Road), [{"id": road_id, **row} for road_id, row in rows])
        road_count += len(rows)
    await session.execute(text("ANALYZE roads"))
    progress.update(task_id, total=1, completed=1)
    return road_count
