"""Schemathesis sends valid and invalid requests to every operation of the OpenAPI document."""

import asyncio

import hypothesis
import pytest
import schemathesis
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from roadcue.app import create_base_app
from tests.support.events import ORIGIN
from tests.support.osm import OsmBuilder

CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]
TOKEN_REVOKING_OPERATIONS = ("DELETE /me", "POST /auth/sign-out")
MAP_OPERATIONS = ("GET /places", "POST /routes")

schema = schemathesis.openapi.from_dict(create_base_app().openapi())


@pytest.fixture
async def imported_map(request, run_cli, tmp_path):
    if any(label in request.node.name for label in MAP_OPERATIONS):
        builder = OsmBuilder(ORIGIN["lat"], ORIGIN["lon"])
        builder.add_road([(0, 0), (1000, 0)], name="Main Street")
        await run_cli("import-map", builder.write_file(tmp_path / "map.osm.pbf"))


@schema.parametrize()
@hypothesis.settings(max_examples=20, suppress_health_check=list(hypothesis.HealthCheck))
@pytest.mark.usefixtures("imported_map")
async def test_response_conforms_to_the_document(case, app_port, driver, event, create_drivers):
    if case.operation.label in TOKEN_REVOKING_OPERATIONS:
        [driver] = await create_drivers(1)
    # A generated id names no event, so most well-formed ones are replaced with one that does.
    if str(case.path_parameters.get("event_id", "")).count("-") == 4:
        case.path_parameters["event_id"] = event["id"]

    await asyncio.to_thread(
        case.call_and_validate,
        base_url=f"http://127.0.0.1:{app_port}",
        headers=driver.headers,
        checks=CHECKS,
    )
