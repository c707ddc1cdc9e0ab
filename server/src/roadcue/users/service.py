"""Profile, settings and deletion of an account."""

from datetime import datetime

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from roadcue.events.authorship import publish_author_change, remove_contributions
from roadcue.events.queries import count_recent_reports
from roadcue.users.models import Account, AccountSettings
from roadcue.users.schemas import DEFAULT_CURSOR_ID, Settings, User


async def build_user(session: AsyncSession, account: Account, now: datetime) -> User:
    settings = await session.get(AccountSettings, account.id)
    return User(
        id=account.id,
        nickname=account.nickname,
        email=account.email,
        cursor_id=settings.cursor_id if settings else DEFAULT_CURSOR_ID,
        created_at=account.created_at,
        reports_last_hour=await count_recent_reports(session, account.id, now),
        is_suspended=account.suspended_at is not None,
    )


async def change_nickname(
    session: AsyncSession, account: Account, nickname: str, now: datetime
) -> None:
    if nickname != account.nickname:
        account.nickname = nickname
        await publish_author_change(session, account.id, now)


async def delete_account(session: AsyncSession, account: Account, now: datetime) -> None:
    """Delete `account`, whose row the caller has locked. Its sessions and settings cascade."""
    await remove_contributions(session, account.id, now)
    await session.delete(account)


async def find_settings(session: AsyncSession, account: Account) -> Settings | None:
    settings = await session.get(AccountSettings, account.id)
    return Settings.model_validate(settings) if settings else None


async def save_settings(session: AsyncSession, account: Account, settings: Settings) -> None:
    values = settings.model_dump(mode="json")
    await session.execute(
        insert(AccountSettings)
        .values(user_id=account.id, **values)
        .on_conflict_do_update(index_elements=[AccountSettings.user_id], set_=values)
    )
