"""The route planning endpoint."""

from collections.abc import AsyncIterator
from contextlib import aclosing, asynccontextmanager

from fastapi import APIRouter, FastAPI, Request

from roadcue.dependencies import RequestTime
from roadcue.routing.graph_runner import GraphRunner
from roadcue.routing.schemas import RouteList, RouteRequest
from roadcue.routing.service import plan_routes


@asynccontextmanager
async def manage_graph_runner(app: FastAPI) -> AsyncIterator[None]:
    cache_directory = app.state.settings.data_directory / "graphs"
    async with aclosing(GraphRunner(app.state.session_factory, cache_directory)) as runner:
        app.state.graph_runner = runner
        yield


router = APIRouter(tags=["routing"], lifespan=manage_graph_runner)


@router.post("/routes")
async def create_routes(
    request: Request, route_request: RouteRequest, now: RequestTime
) -> RouteList:
    """Plan up to three routes, the fastest first.

    Refusals: `no_map` (503), `outside_map` (422), `no_route` (422), and `service_unavailable`
    (503, with `Retry-After`) when too many routes are being planned.
    """
    runner: GraphRunner = request.app.state.graph_runner
    with runner.admit_request():
        routes = await plan_routes(request.app.state.session_factory, runner, route_request, now)
    return RouteList(routes=routes)
