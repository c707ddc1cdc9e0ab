from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import Annotated
from uuid import UUID

import orjson
from fastapi import APIRouter, FastAPI, Query, Request, Response

from roadcue.auth.dependencies import ContributingAccount, OptionalAccount, WritingAccount
from roadcue.dependencies import RequestSession, RequestTime
from roadcue.events import feedback, service
from roadcue.events.approaches import update_next_approaches
from roadcue.events.documents import EventDocumentCache
from roadcue.events.maintenance import expire_events
from roadcue.events.polling import poll_forever
from roadcue.events.reports import submit_report
from roadcue.events.schemas import (
    Area,
    EventDetail,
    EventList,
    EventReport,
    ReactionRequest,
    ReportResult,
    VoteRequest,
)
from roadcue.realtime.background import run_in_background


@asynccontextmanager
async def manage_events(app: FastAPI) -> AsyncIterator[None]:
    state = app.state
    state.event_documents = EventDocumentCache()
    async with (
        run_in_background(poll_forever(expire_events, state.session_factory, state.clock)),
        run_in_background(poll_forever(update_next_approaches, state.session_factory, state.clock)),
    ):
        yield


router = APIRouter(tags=["events"], lifespan=manage_events)


@router.get("/events", response_model=EventList)
async def list_events(
    area: Annotated[Area, Query()], request: Request, session: RequestSession, now: RequestTime
) -> Response:
    """List the active events in an area, nearest first."""
    cache: EventDocumentCache = request.app.state.event_documents
    documents = await cache.list_area_documents(session, area, now)
    body = orjson.dumps({"events": list(map(orjson.Fragment, documents)), "server_time": now})
    return Response(body, media_type="application/json")


@router.post("/events")
async def report_event(
    report: EventReport, account: ContributingAccount, session: RequestSession, now: RequestTime
) -> ReportResult:
    """Create an event whose id is `request_id`, or confirm the event that the report duplicates."""
    event, outcome = await submit_report(session, account, report, now)
    detail = await service.build_event_detail(session, event, account.id)
    return ReportResult(**dict(detail), outcome=outcome)


@router.get("/events/{event_id}", openapi_extra={"security": [{}]})
async def get_event(
    event_id: UUID, account: OptionalAccount, session: RequestSession, now: RequestTime
) -> EventDetail:
    user_id = account.id if account else None
    event = await service.get_event(session, event_id, user_id)
    service.require_active(event, now)
    return await service.build_event_detail(session, event, user_id)


@router.delete("/events/{event_id}", status_code=204)
async def delete_event(event_id: UUID, account: WritingAccount, session: RequestSession) -> None:
    await service.delete_event(session, event_id, account.id)


@router.post("/events/{event_id}/vote")
async def vote_on_event(
    event_id: UUID,
    vote: VoteRequest,
    account: ContributingAccount,
    session: RequestSession,
    now: RequestTime,
) -> EventDetail:
    event = await feedback.vote_on_event(session, event_id, account.id, vote, now)
    return await service.build_event_detail(session, event, account.id)


@router.put("/events/{event_id}/reaction")
async def react_to_event(
    event_id: UUID,
    reaction: ReactionRequest,
    account: ContributingAccount,
    session: RequestSession,
    now: RequestTime,
) -> EventDetail:
    event = await feedback.react_to_event(session, event_id, account.id, reaction, now)
    return await service.build_event_detail(session, event, account.id)


@router.post("/events/{event_id}/flag", status_code=204)
async def flag_event(
    event_id: UUID, account: ContributingAccount, session: RequestSession, now: RequestTime
) -> None:
    """Report the event as abusive."""
    await feedback.flag_event(session, event_id, account.id, now)
