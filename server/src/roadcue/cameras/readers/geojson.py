"""GeoJSON points, with OpenStreetMap tags or with the fields of a CSV as their properties."""

from pydantic import BaseModel, JsonValue

from roadcue.cameras.readers.columns import FieldMapping, read_named_fields, resolve_columns
from roadcue.cameras.readers.json_documents import parse_json_document
from roadcue.cameras.readers.osm_cameras import read_tagged_camera
from roadcue.cameras.readers.osm_elements import Tags, find_enforced_kind, get_enforcements
from roadcue.cameras.readers.records import CameraEntry, Point, ReadResult, RowError
from roadcue.cameras.readers.values import parse_position


class Feature(BaseModel):
    id: str | int | float | None = None
    geometry: dict[str, JsonValue] | None = None
    properties: dict[str, JsonValue] | None = None


class FeatureCollection(BaseModel):
    features: list[Feature]


def read_geojson(text: str, mapping: FieldMapping) -> ReadResult:
    features = parse_json_document(text, FeatureCollection, "GeoJSON").features
    rows = [get_property_texts(feature.properties or {}) for feature in features]
    has_osm_tags = not (mapping.columns or mapping.kinds) and any(map(has_osm_camera_tags, rows))
    names = sorted({name for row in rows for name in row})
    columns = resolve_columns(
        () if has_osm_tags else ("id", "kind", "heading_deg", "speed_limit_kmh"), names, mapping
    )

    result = ReadResult()
    for number, (feature, row) in enumerate(zip(features, rows, strict=True), start=1):
        location = f"feature {number}"
        with result.skip_on_error(location):
            point = get_feature_point(feature)
            if has_osm_tags:
                record = read_tagged_camera(location, point, [row], None, result)
                entry = CameraEntry(location, row.get("@id"), record)
            else:
                entry = read_named_fields(location, point, row, columns, mapping, result)
            if entry.file_id is None and feature.id is not None:
                entry = entry._replace(file_id=str(feature.id))
            result.cameras.append(entry)
    return result


def has_osm_camera_tags(row: Tags) -> bool:
    enforced_kind = find_enforced_kind(get_enforcements(row))
    return row.get("highway") == "speed_camera" or enforced_kind is not None


def get_property_texts(properties: dict[str, JsonValue]) -> dict[str, str]:
    """Return the scalar properties as text, with those under `tags` moved to the top."""
    tags = properties.get("tags")
    return {
        name: str(value).strip()
        for name, value in (properties | (tags if isinstance(tags, dict) else {})).items()
        if isinstance(value, str | int | float)
    }


def get_feature_point(feature: Feature) -> Point:
    match feature.geometry:
        case {"type": "Point", "coordinates": [lon, lat, *_]} | {
            "type": "MultiPoint",
            "coordinates": [[lon, lat, *_]],
        }:
            return parse_position(str(lat), str(lon))
        case _:
            raise RowError("geometry is not one point")
