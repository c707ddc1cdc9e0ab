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
        SELECT ST_Transform(ST_LineInterpolatePoint(shape, 0.5), 4326) AS point
        FROM basemap.features WHERE kind IN ('highway', 'major_road', 'medium_road')
    ), center AS (
        SELECT point AS center FROM midpoints
        ORDER BY point <-> (SELECT ST_GeometricMedian(ST_Collect(point)) FROM midpoints) LIMIT 1
    )
    SELECT ST_Y(point) AS lat, ST_X(point) AS lon FROM midpoints, center
    WHERE ST_DWithin(point::geography, center::geography, :radius_m)
    ORDER BY point = center DESC, md5(point::text) LIMIT :count
""")
CENTRAL_RADIUS_M = 1800


async def render_tile(session: AsyncSession, zoom: int, x: int, y: int) -> bytes:
    result = await session.execute(SELECT_TILE, {"zoom": zoom, "x": x, "y": y})
    return bytes(result.scalar_one())


async def find_main_road_positions(session: AsyncSession, count: int) -> list[Position]:
    """Return the most central main road position, then a fixed sample of those around it."""
    rows = await session.execute(
        SELECT_MAIN_ROAD_POSITIONS, {"count": count, "radius_m": CENTRAL_RADIUS_M}
    )
    return [Position(lat=row.lat, lon=row.lon) for row in rows]
