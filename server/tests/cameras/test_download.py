import asyncio
import gzip

import pytest

from roadcue.cameras.importer import ImportOptions, import_source
from roadcue.cameras.sources import SourceConfig
from tests.support.cameras import fetch_camera_ids

BODY = b"id,lat,lon\n1,55.6,37.6\n"


def create_response(status="200 OK", headers=(), body=BODY):
    lines = [f"HTTP/1.1 {status}", "Connection: close", *headers, "", ""]
    return "\r\n".join(lines).encode() + body


class FakePublisher:
    """Answers each request with `response`, or never if that is None."""

    def __init__(self):
        self.response = create_response()
        self.requests = []

    async def handle_connection(self, reader, writer):
        self.requests.append((await reader.readuntil(b"\r\n\r\n")).decode())
        if self.response is None:
            await reader.read()
        else:
            writer.write(self.response)
        writer.close()


@pytest.fixture
def publisher():
    return FakePublisher()


@pytest.fixture
async def import_url(publisher, session_factory, clock, monkeypatch):
    monkeypatch.setenv("NO_PROXY", "127.0.0.1")
    async with await asyncio.start_server(publisher.handle_connection, "127.0.0.1", 0) as server:
        url = f"http://127.0.0.1:{server.sockets[0].getsockname()[1]}/list?key=secret"

        async def import_published_file(**source_options):
            source = SourceConfig(name="web", location=url, **source_options)
            return await import_source(session_factory, source, ImportOptions(), clock())

        yield import_published_file


async def test_downloaded_file_is_imported(import_url, client):
    await import_url()

    assert await fetch_camera_ids(client) == ["web:1"]


@pytest.mark.parametrize(
    ("response_header", "expected_request_header"),
    [
        ('ETag: "v1"', 'If-None-Match: "v1"'),
        ("Last-Modified: Mon, 04 Jan 2027 10:00:00 GMT", "If-Modified-Since: Mon, 04 Jan 2027"),
    ],
)
async def test_second_download_is_conditional(
    import_url, publisher, response_header, expected_request_header
):
    publisher.response = create_response(headers=[response_header])
    await import_url()
    publisher.response = create_response("304 Not Modified", body=b"")

    report = await import_url()

    assert expected_request_header in publisher.requests[1]
    assert report.is_unmodified


async def test_changed_mapping_downloads_unconditionally(import_url, publisher):
    publisher.response = create_response(headers=['ETag: "v1"'])
    await import_url()

    await import_url(kinds={"": "red_light"})

    assert "If-None-Match" not in publisher.requests[1]


async def test_refused_file_is_downloaded_again(import_url, publisher):
    publisher.response = create_response(headers=['ETag: "v1"'], body=b"id,lat,lon\n")
    await import_url()

    await import_url()

    assert "If-None-Match" not in publisher.requests[1]


@pytest.mark.parametrize(
    ("response", "source_options", "expected_error"),
    [
        (create_response("503 Service Unavailable"), {}, "HTTP status 503"),
        (create_response(body=b""), {}, "the file is empty"),
        (create_response(body=b"<html>Sign in</html>"), {}, "an HTML page"),
        (create_response(headers=["Content-Length: 999"]), {}, "the download failed"),
        (None, {"download_timeout_s": 0.2}, "longer than download_timeout_s (0.2)"),
        (
            create_response(headers=["Content-Encoding: gzip"], body=gzip.compress(BODY * 1000)),
            {"max_download_mb": 0.01},
            "larger than max_download_mb (0.01)",
        ),
    ],
    ids=["error status", "empty", "html", "truncated", "timeout", "too large"],
)
async def test_failed_download_keeps_the_old_cameras(
    import_url, publisher, client, response, source_options, expected_error
):
    await import_url()
    publisher.response = response

    report = await import_url(**source_options)

    assert expected_error in report.error
    assert "secret" not in report.error
    assert await fetch_camera_ids(client) == ["web:1"]
