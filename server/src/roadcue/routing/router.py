"""The route planning endpoint."""

from fastapi import APIRouter

from roadcue.errors import ApiError, ErrorCode
from roadcue.routing.schemas import RouteList, RouteRequest

router = APIRouter(tags=["routing"])


@router.post("/routes")
async def create_routes(route_request: RouteRequest) -> RouteList:
    """Plan up to three routes, the recommended one first."""
    raise ApiError(503, ErrorCode.NO_MAP, "No map is imported")
