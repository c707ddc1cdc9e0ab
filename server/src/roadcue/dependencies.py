"""Typed FastAPI dependencies that every domain uses."""

from collections.abc import AsyncIterator
from datetime import datetime
from typing import Annotated

from fastapi import Depends
from sqlalchemy.ext.asyncio import AsyncSession
from starlette.requests import HTTPConnection

from roadcue.clock import Clock
from roadcue.database import SessionFactory


async def get_session(connection: HTTPConnection) -> AsyncIterator[AsyncSession]:
    session_factory: SessionFactory = connection.app.state.session_factory
    async with session_factory.begin() as session:
        yield session


async def get_request_time(connection: HTTPConnection) -> datetime:
    clock: Clock = connection.app.state.clock
    return clock()


# Function scope commits before the response is sent, so an acknowledged write is durable.
RequestSession = Annotated[AsyncSession, Depends(get_session, scope="function")]
RequestTime = Annotated[datetime, Depends(get_request_time)]
