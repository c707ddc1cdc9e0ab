"""The basemap's table, in a schema of its own so that the product's schema stays as migrated."""

from pathlib import Path

from roadcue_dev.basemap.features import read_features
from roadcue_dev.dev_database import open_connection

CREATE_TABLES = """
    CREATE SCHEMA basemap;
    CREATE TEMPORARY TABLE raw_features (
        kind text, min_zoom integer, name text, name_ru text, wkb_hex text
    );
"""
PROJECT_FEATURES = """
    CREATE TABLE basemap.features AS
    SELECT kind, min_zoom, name, name_ru,
        ST_Transform(ST_SetSRID(wkb_hex::geometry, 4326), 3857) AS shape
    FROM raw_features;
    INSERT INTO basemap.features
    SELECT 'park_name', 13, name, name_ru, ST_PointOnSurface(shape)
    FROM basemap.features WHERE kind = 'greenery' AND name IS NOT NULL;
    CREATE INDEX ON basemap.features USING gist (shape);
    CREATE INDEX ON basemap.features (min_zoom);
    ANALYZE basemap.features;
"""


async def import_basemap(database_url: str, osm_path: Path) -> None:
    async with open_connection(database_url) as connection:
        await connection.execute(CREATE_TABLES)
        await connection.copy_records_to_table("raw_features", records=read_features(osm_path))
        await connection.execute(PROJECT_FEATURES)
