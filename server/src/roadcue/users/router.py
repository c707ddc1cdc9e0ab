from fastapi import APIRouter

from roadcue.auth.dependencies import CurrentAccount, LockedAccount, WritingAccount
from roadcue.dependencies import RequestSession, RequestTime
from roadcue.events.queries import find_authored_events
from roadcue.events.schemas import EventList, RoadEvent
from roadcue.users import service
from roadcue.users.schemas import Settings, StoredSettings, User, UserUpdate

router = APIRouter(tags=["users"])


@router.get("/me")
async def get_me(account: CurrentAccount, session: RequestSession, now: RequestTime) -> User:
    return await service.build_user(session, account, now)


@router.patch("/me")
async def update_me(
    update: UserUpdate, account: WritingAccount, session: RequestSession, now: RequestTime
) -> User:
    await service.change_nickname(session, account, update.nickname, now)
    return await service.build_user(session, account, now)


@router.delete("/me", status_code=204)
async def delete_me(account: LockedAccount, session: RequestSession, now: RequestTime) -> None:
    """Delete the account with its sessions, votes and reactions, and anonymize its events."""
    await service.delete_account(session, account, now)


@router.get("/me/events")
async def list_my_events(
    account: CurrentAccount, session: RequestSession, now: RequestTime
) -> EventList:
    """List the caller's active events, newest first."""
    events = await find_authored_events(session, account.id, now)
    return EventList(events=[RoadEvent.model_validate(event) for event in events], server_time=now)


@router.get("/settings")
async def get_settings(account: CurrentAccount, session: RequestSession) -> StoredSettings:
    return StoredSettings(settings=await service.find_settings(session, account))


@router.put("/settings")
async def save_settings(
    settings: Settings, account: WritingAccount, session: RequestSession
) -> Settings:
    await service.save_settings(session, account, settings)
    return settings
