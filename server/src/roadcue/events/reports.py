"""Handling of a driver's report: a new event, or a confirm of the one that it duplicates."""

from datetime import datetime, timedelta

from sqlalchemy import func, select
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession

from roadcue.auth.rate_limits import create_retry_header
from roadcue.errors import ApiError, ErrorCode
from roadcue.events import rules
from roadcue.events.changes import publish_change, publish_event
from roadcue.events.enums import EventDirection, ReportOutcome, VoteValue
from roadcue.events.feedback import apply_vote
from roadcue.events.locks import lock_duplicate_area
from roadcue.events.models import Event, WriteReceipt
from roadcue.events.queries import is_active_at, is_recent_report, is_within
from roadcue.events.schemas import EventReport
from roadcue.events.service import require_unexpired
from roadcue.geo import get_distance_m
from roadcue.users.models import Account


async def submit_report(
    session: AsyncSession, account: Account, report: EventReport, now: datetime
) -> tuple[Event, ReportOutcome]:
    """Apply `report` once. The caller has locked the row of `account`."""
    receipt = await session.get(WriteReceipt, (account.id, report.request_id))
    if receipt and receipt.report_outcome:
        event = await session.get_one(Event, receipt.event_id)
        require_unexpired(event, now)
        return event, receipt.report_outcome
    if receipt:
        raise create_conflict_error()

    tapped_at = now - timedelta(seconds=report.age_s)
    validate_report(report, tapped_at, now)
    await lock_duplicate_area(session, report.type, report.lat)
    if duplicate := await find_duplicate(session, report, now):
        event = duplicate
        outcome = await merge_report(session, account, report, event, tapped_at, now)
    else:
        await enforce_report_limit(session, account, now)
        event = await create_event(session, account, report, tapped_at, now)
        outcome = ReportOutcome.CREATED
    session.add(
        WriteReceipt(
            user_id=account.id,
            request_id=report.request_id,
            event_id=event.id,
            report_outcome=outcome,
        )
    )
    return event, outcome


def create_conflict_error() -> ApiError:
    return ApiError(409, ErrorCode.INVALID_REQUEST, "request_id belongs to another write")


def validate_report(report: EventReport, tapped_at: datetime, now: datetime) -> None:
    reporter = report.reporter_position
    distance_m = get_distance_m(reporter.lat, reporter.lon, report.lat, report.lon)
    if distance_m > rules.MAX_REPORT_DISTANCE_M:
        raise ApiError(
            422,
            ErrorCode.TOO_FAR_TO_REPORT,
            f"The event is more than {rules.MAX_REPORT_DISTANCE_M} m from reporter_position",
        )
    if tapped_at + rules.LIFETIME_BY_TYPE[report.type] <= now:
        raise ApiError(410, ErrorCode.EVENT_EXPIRED, f"age_s exceeds the lifetime of {report.type}")


async def find_duplicate(session: AsyncSession, report: EventReport, now: datetime) -> Event | None:
    """Lock and return the nearest active event of the same type within the duplicate radius."""
    point = func.geography(func.ST_Point(report.lon, report.lat, 4326))
    return await session.scalar(
        select(Event)
        .where(
            Event.type == report.type, is_active_at(now), is_within(point, rules.DUPLICATE_RADIUS_M)
        )
        .order_by(func.ST_Distance(Event.location, point))
        .limit(1)
        .with_for_update(of=Event)
    )


async def merge_report(
    session: AsyncSession,
    account: Account,
    report: EventReport,
    event: Event,
    tapped_at: datetime,
    now: datetime,
) -> ReportOutcome:
    is_own_event = event.author_id == account.id
    is_widened = not rules.is_heading_covered(
        event.traffic_heading_deg,
        rules.get_traffic_heading_deg(report.direction, report.heading_deg),
    )
    if is_widened:
        event.direction = EventDirection.BOTH
        event.needs_approaches = True
    if not is_own_event:
        await apply_vote(session, event, account.id, VoteValue.CONFIRM, tapped_at, now)
    if is_widened or not is_own_event:
        await publish_change(session, event)
    return ReportOutcome.ALREADY_REPORTED if is_own_event else ReportOutcome.CONFIRMED


async def enforce_report_limit(session: AsyncSession, account: Account, now: datetime) -> None:
    """Count by the time of receipt, since a client chooses `age_s`."""
    result = await session.execute(
        select(func.count(), func.min(Event.received_at)).where(is_recent_report(account.id, now))
    )
    report_count, first_received_at = result.one()
    if report_count >= rules.MAX_REPORT_COUNT:
        raise ApiError(
            429,
            ErrorCode.TOO_MANY_REPORTS,
            f"The limit is {rules.MAX_REPORT_COUNT} new events an hour",
            create_retry_header(first_received_at + rules.REPORT_LIMIT_WINDOW, now),
        )


async def create_event(
    session: AsyncSession, account: Account, report: EventReport, tapped_at: datetime, now: datetime
) -> Event:
    event = Event(
        id=report.request_id,
        type=report.type,
        lat=report.lat,
        lon=report.lon,
        direction=EventDirection.BOTH if report.heading_deg is None else report.direction,
        heading_deg=report.heading_deg,
        comment=report.comment,
        author_id=account.id,
        author_nickname=account.nickname,
        created_at=tapped_at,
        received_at=now,
        expires_at=tapped_at + rules.LIFETIME_BY_TYPE[report.type],
    )
    session.add(event)
    try:
        await session.flush()
    except IntegrityError:
        raise create_conflict_error() from None
    await publish_event(session, event, "event.created")
    return event
