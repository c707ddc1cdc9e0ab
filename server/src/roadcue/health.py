"""The endpoint that proxies and monitors poll."""

from typing import Literal

from fastapi import APIRouter
from pydantic import BaseModel
from sqlalchemy import select

from roadcue.dependencies import RequestSession

router = APIRouter(tags=["health"])


class Health(BaseModel):
    status: Literal["ok"]


@router.get("/health")
async def get_health(session: RequestSession) -> Health:
    """Return 200 when the server can reach its database, and 503 otherwise."""
    await session.execute(select(1))
    return Health(status="ok")
