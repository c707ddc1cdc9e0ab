"""A worker's cache of tile bodies, which is never older than the request that it answers."""

import asyncio
import math
import time
from dataclasses import dataclass, field

from cachetools import LRUCache
from sqlalchemy import bindparam, case, select

from roadcue.cameras.models import StoredTile
from roadcue.cameras.tile_encoding import EncodedTile, create_empty_tile, encode_tile
from roadcue.database import SessionFactory

MAX_CACHED_TILE_COUNT = 512

# The body is transferred only when the cached version is outdated.
TILE_QUERY = select(
    StoredTile.version,
    case((StoredTile.version != bindparam("cached_version"), StoredTile.gzip_body)).label("body"),
).where(StoredTile.tile == bindparam("tile"))


@dataclass
class CacheEntry:
    encoded_tile: EncodedTile
    checked_at_s: float = -math.inf
    lock: asyncio.Lock = field(default_factory=asyncio.Lock)


class TileCache:
    """Requests that arrive while a tile is being checked all share the next check."""

    def __init__(self, session_factory: SessionFactory) -> None:
        self._session_factory = session_factory
        self._entries = LRUCache[str, CacheEntry](MAX_CACHED_TILE_COUNT)

    async def get_tile(self, tile: str) -> EncodedTile:
        arrived_at_s = time.monotonic()
        if tile not in self._entries:
            self._entries[tile] = CacheEntry(encode_tile(create_empty_tile(tile)))
        entry = self._entries[tile]
        async with entry.lock:
            if entry.checked_at_s <= arrived_at_s:
                checked_at_s = time.monotonic()
                entry.encoded_tile = await self._load_tile(tile, entry.encoded_tile)
                entry.checked_at_s = checked_at_s
            return entry.encoded_tile

    async def _load_tile(self, tile: str, cached_tile: EncodedTile) -> EncodedTile:
        async with self._session_factory() as session:
            parameters = {"tile": tile, "cached_version": cached_tile.version}
            row = (await session.execute(TILE_QUERY, parameters)).first()
        if row is None:
            return encode_tile(create_empty_tile(tile))
        return cached_tile if row.body is None else EncodedTile(row.version, row.body)
