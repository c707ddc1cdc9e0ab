import os
from contextlib import suppress

import pytest
from hypothesis import given, strategies

from roadcue.cameras.readers import FileFormat, read_camera_file
from roadcue.cameras.readers.columns import FieldMapping
from roadcue.errors import CommandError
from tests.support.camera_files import read_content


@pytest.mark.parametrize(
    ("content", "expected_message"),
    [
        (" \n", "the file is empty"),
        ("<!DOCTYPE html><title>Sign in</title>", "an HTML page"),
        (b"PK\x03\x04\x14\x00", "a ZIP archive or an Excel workbook"),
        ("55.7,37.6,Main Street\n55.8,37.7,High Street", "no header row names a latitude"),
        ("(ETRS89)\n\nRoad  X         Y\nA-1   402100,5  4590300,25\n", "projected coordinates"),
        ("X,Y,TYPE,SPEED,DIRTYPE,DIRECTION\n37.6,55.7,1,60,1,90", "needs format igo or navitel"),
        ('{"type": "FeatureCollection", "features": [', "not valid GeoJSON"),
        ('<osm version="0.6"><node id="1" lat=', "not a readable OpenStreetMap file"),
    ],
)
def test_unusable_file_is_refused_with_the_cause(content, expected_message):
    with pytest.raises(CommandError, match=expected_message):
        read_content(content)


@given(strategies.binary(max_size=200), strategies.sampled_from([None, *FileFormat]))
def test_arbitrary_bytes_give_no_cameras_and_no_crash(content, file_format):
    cameras = []
    with suppress(CommandError):
        cameras = read_content(content, file_format).cameras

    assert cameras == []


def test_pipe_is_refused(tmp_path):
    os.mkfifo(tmp_path / "pipe")

    with pytest.raises(CommandError, match="is not a regular file"):
        read_camera_file(tmp_path / "pipe", None, FieldMapping())
