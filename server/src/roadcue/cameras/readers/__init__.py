"""Readers of camera files. `read_camera_file` selects one and checks its result."""

import re
from enum import StrEnum
from pathlib import Path

import charset_normalizer

from roadcue.cameras.readers.columns import FieldMapping
from roadcue.cameras.readers.garmin import is_garmin_text, read_garmin
from roadcue.cameras.readers.geojson import read_geojson
from roadcue.cameras.readers.header_csv import find_csv_table, read_header_csv
from roadcue.cameras.readers.osm_file import read_osm_file
from roadcue.cameras.readers.overpass import read_overpass
from roadcue.cameras.readers.records import ReadResult
from roadcue.cameras.readers.speedcam import find_speedcam_table, read_speedcam
from roadcue.errors import CommandError

MAX_TEXT_FILE_MB = 200
SIGNATURE_BYTES = 1024
OSM_SIGNATURE = re.compile(rb"^\0\0\0.{3}OSMHeader|^\x1f\x8b|^BZh|<osm[\s>]", re.DOTALL)
UNSUPPORTED_SIGNATURES = {
    rb"^PK\x03\x04": "a ZIP archive or an Excel workbook; unpack it or save it as CSV",
    rb"^\xd0\xcf\x11\xe0": "an Excel workbook; save it as CSV",
    rb"(?is)^\W*<.*\bhtml": "an HTML page and not a camera list",
    rb"<(kml|gpx)[\s>]": "KML or GPX; convert it to GeoJSON or CSV",
}


class FileFormat(StrEnum):
    OSM = "osm"
    OVERPASS = "overpass"
    GEOJSON = "geojson"
    CSV = "csv"
    GARMIN = "garmin"
    IGO = "igo"
    NAVITEL = "navitel"


def read_camera_file(
    path: Path, file_format: FileFormat | None, mapping: FieldMapping
) -> ReadResult:
    """Read the file, whose content gives the format when `file_format` is None."""
    # Readers open the file several times, and a pipe would lose its first rows.
    if path.exists() and not path.is_file():
        raise CommandError(f"{path} is not a regular file; save the list to one first")
    try:
        with path.open("rb") as file:
            signature = file.read(SIGNATURE_BYTES)
    except OSError as error:
        raise CommandError(f"cannot read {path}: {error.strerror}") from error
    if not signature.strip():
        raise CommandError("the file is empty")
    if file_format is FileFormat.OSM or (file_format is None and OSM_SIGNATURE.search(signature)):
        return read_osm_file(path)
    for pattern, description in UNSUPPORTED_SIGNATURES.items():
        if re.search(pattern, signature):
            raise CommandError(f"the file is {description}")

    text = read_text(path)
    result = read_camera_text(text, file_format or detect_text_format(text, mapping), mapping)
    if result.projected_row_count > len(result.cameras):
        raise CommandError(
            "the positions are projected coordinates in meters, such as UTM, and not degrees; "
            "convert the file to WGS 84 latitude and longitude"
        )
    return result


def read_text(path: Path) -> str:
    if path.stat().st_size > MAX_TEXT_FILE_MB * 1_000_000:
        raise CommandError(f"the file is larger than {MAX_TEXT_FILE_MB} MB")
    decoded_file = charset_normalizer.from_path(path).best()
    if decoded_file is None:
        raise CommandError("the file is not text in a known encoding")
    return str(decoded_file)


def detect_text_format(text: str, mapping: FieldMapping) -> FileFormat:
    if text.lstrip().startswith(("{", "[")):
        return FileFormat.OVERPASS if re.search(r'"elements"\s*:', text) else FileFormat.GEOJSON
    if not find_csv_table(text, mapping) and is_garmin_text(text):
        return FileFormat.GARMIN
    return FileFormat.CSV


def read_camera_text(text: str, file_format: FileFormat, mapping: FieldMapping) -> ReadResult:
    match file_format:
        case FileFormat.OVERPASS:
            return read_overpass(text)
        case FileFormat.GEOJSON:
            return read_geojson(text, mapping)
        case FileFormat.GARMIN:
            return read_garmin(text)
        case FileFormat.IGO | FileFormat.NAVITEL:
            return read_speedcam(text, is_direction_reversed=file_format is FileFormat.NAVITEL)
        case _ if find_speedcam_table(text) and not mapping.columns:
            raise CommandError(
                "the file is a speedcam.txt, which needs format igo or navitel: both have these "
                "columns, but DIRECTION is the car's heading in igo and the opposite in navitel, "
                "so a guess could turn every camera around"
            )
        case _:
            return read_header_csv(text, mapping)
