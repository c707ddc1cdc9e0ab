"""The operator's suspension and reinstatement of accounts."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from roadcue.errors import CommandError
from roadcue.users.models import Account


async def get_account(session: AsyncSession, user_id: UUID) -> Account:
    account = await session.get(Account, user_id)
    if account is None:
        raise CommandError(f"user {user_id} does not exist")
    return account


async def find_suspended_accounts(session: AsyncSession) -> Sequence[Account]:
    accounts = await session.scalars(
        select(Account).where(Account.suspended_at.is_not(None)).order_by(Account.suspended_at)
    )
    return accounts.all()


async def suspend_user(session: AsyncSession, user_id: UUID, now: datetime) -> None:
    account = await get_account(session, user_id)
    account.suspended_at = account.suspended_at or now


async def reinstate_user(session: AsyncSession, user_id: UUID, now: datetime) -> None:
    account = await get_account(session, user_id)
    if account.suspended_at is None:
        raise CommandError(f"user {user_id} is not suspended")
    account.suspended_at = None
    account.reinstated_at = now
