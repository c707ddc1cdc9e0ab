"""Reads of the basemap's table."""

from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncSession

from roadcue.geo import Position

SELECT_TILE = text("""
    SELECT ST_AsMVT(tile_features, 'features') FROM (
        SELECT kind, name, name_ru, ST_AsMVTGeom(shape, ST_TileEnvelope(:zoom, :x, :y))
        FROM basemap.features
        WHERE min_zoom <= :zoom AND shape && ST_TileEnvelope(:zoom, :x, :y, margin => 0.02)
    ) AS tile_features
""")
SELECT_MAIN_ROAD_POSITIONS = text("""
    WITH midpoints AS (
        SELECT name, ST_LineInterpolatePoint(shape, 0.5) AS point
        FROM basemap.features WHERE kind IN ('highway', 'major_road', 'medium_road')
    ), center AS (
        SELECT ST_GeometricMedian(ST_Collect(point)) AS point FROM midpoints
    ), nearest_by_road AS (
        SELECT DISTINCT ON (name) ST_Transform(midpoints.point, 4326) AS point,
            midpoints.point <-> center.point AS center_distance
        FROM midpoints, center ORDER BY name, center_distance
    )
    SELECT ST_Y(point) AS lat, ST_X(point) AS lon
    FROM nearest_by_road ORDER BY center_distance LIMIT :count
""")


async def render_tile(session: AsyncSession, zoom: int, x: int, y: int) -> bytes:
    result = await session.execute(SELECT_TILE, {"zoom": zoom, "x": x, "y": y})
    return bytes(result.scalar_one())


async def find_main_road_positions(session: AsyncSession, count: int) -> list[Position]:
    """Return one position on each of the `count` most central main roads, nearest first."""
    rows = await session.execute(SELECT_MAIN_ROAD_POSITIONS, {"count": count})
    return [Position(lat=row.lat, lon=row.lon) for row in rows]
