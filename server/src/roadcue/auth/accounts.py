"""Mapping of a proven identity to an account, which is created on the first sign-in."""

import secrets
from datetime import datetime

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession

from roadcue.auth.ports import GoogleIdentity
from roadcue.database import acquire_transaction_lock
from roadcue.users.models import Account


async def resolve_email_account(session: AsyncSession, email: str, now: datetime) -> Account:
    await acquire_transaction_lock(session, f"email:{email}")
    account = await find_account(session, Account.email == email)
    return account or await create_account(session, email, now)


async def resolve_google_account(
    session: AsyncSession, identity: GoogleIdentity, now: datetime
) -> Account:
    await acquire_transaction_lock(session, f"google:{identity.subject}")
    account = await find_account(session, Account.google_subject == identity.subject)
    if account is not None:
        return account
    if identity.email and identity.is_email_verified:
        account = await resolve_email_account(session, identity.email.casefold(), now)
    # An address that moved to another Google account does not take the first one's account along.
    if account is None or account.google_subject is not None:
        account = await create_account(session, None, now)
    account.google_subject = identity.subject
    return account


async def find_account(session: AsyncSession, condition: ColumnElement[bool]) -> Account | None:
    """Lock the matching account, so that it is not deleted before its session is stored."""
    return await session.scalar(select(Account).where(condition).with_for_update(key_share=True))


async def create_account(session: AsyncSession, email: str | None, now: datetime) -> Account:
    account = Account(
        nickname=f"Driver{secrets.randbelow(100_000):05}", email=email, created_at=now
    )
    session.add(account)
    await session.flush()
    return account
