"""Conditional download of a source. Messages omit the URL, which can hold an access key."""

import asyncio
from dataclasses import dataclass
from importlib.metadata import version
from typing import IO

import httpx

from roadcue.cameras.sources import SourceConfig
from roadcue.errors import CommandError

CONNECT_TIMEOUT_S = 30


@dataclass(frozen=True)
class CacheValidators:
    etag: str | None = None
    last_modified: str | None = None


async def download_source(
    source: SourceConfig, validators: CacheValidators, output_file: IO[bytes]
) -> CacheValidators | None:
    """Write the source to `output_file` and return its validators, or None if it is unmodified."""
    headers = {
        "User-Agent": f"roadcue/{version('roadcue')}",
        "If-None-Match": validators.etag,
        "If-Modified-Since": validators.last_modified,
    }
    try:
        async with (
            asyncio.timeout(source.download_timeout_s),
            httpx.AsyncClient(
                headers={name: value for name, value in headers.items() if value},
                timeout=httpx.Timeout(None, connect=CONNECT_TIMEOUT_S),
                follow_redirects=True,
            ) as client,
            client.stream("GET", source.location) as response,
        ):
            if response.status_code == httpx.codes.NOT_MODIFIED and validators != CacheValidators():
                return None
            if response.status_code != httpx.codes.OK:
                raise CommandError(f"the download failed with HTTP status {response.status_code}")
            await write_body(response, source.max_download_mb, output_file)
            return CacheValidators(
                response.headers.get("ETag"), response.headers.get("Last-Modified")
            )
    except TimeoutError as error:
        raise CommandError(
            f"the download took longer than download_timeout_s ({source.download_timeout_s:g})"
        ) from error
    except (httpx.HTTPError, httpx.InvalidURL, OSError) as error:
        raise CommandError(f"the download failed: {type(error).__name__} {error}") from error


async def write_body(response: httpx.Response, max_size_mb: float, output_file: IO[bytes]) -> None:
    declared_bytes = int(response.headers.get("Content-Length", 0))
    async for chunk in response.aiter_bytes():
        if max(declared_bytes, output_file.tell() + len(chunk)) > max_size_mb * 1_000_000:
            raise CommandError(f"the download is larger than max_download_mb ({max_size_mb:g})")
        output_file.write(chunk)
    output_file.flush()
