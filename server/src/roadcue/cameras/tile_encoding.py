"""Serialization of tiles, done once at import and not for each request."""

import gzip
import hashlib
from dataclasses import dataclass

from roadcue.cameras.schemas import CameraTile

DIGEST_LENGTH = 16


@dataclass(frozen=True)
class EncodedTile:
    version: str
    gzip_body: bytes


def get_content_digest(content: CameraTile) -> str:
    content_json = content.model_dump_json(exclude={"version"})
    return hashlib.sha256(content_json.encode()).hexdigest()[:DIGEST_LENGTH]


def create_empty_tile(tile: str) -> CameraTile:
    return CameraTile(tile=tile, version="", cameras=[], sections=[], approaches=None)


def encode_tile(content: CameraTile) -> EncodedTile:
    """Compress `content`, with its `version` set to the digest of its other fields."""
    version = get_content_digest(content)
    body = content.model_copy(update={"version": version}).model_dump_json()
    return EncodedTile(version, gzip.compress(body.encode(), mtime=0))
