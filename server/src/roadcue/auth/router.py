"""Sign-in routes.

They open their own transactions: a failed attempt must still be counted, and no database
connection may be held while waiting for the mail server or Google.
"""

from datetime import datetime

from fastapi import APIRouter, Request
from pydantic import SecretStr
from sqlalchemy.ext.asyncio import AsyncSession

from roadcue.auth import codes
from roadcue.auth.accounts import resolve_email_account, resolve_google_account
from roadcue.auth.code_mail import create_code_message
from roadcue.auth.dependencies import ClientDigest, Secret, SessionId
from roadcue.auth.ports import GoogleVerifier, Mailer
from roadcue.auth.rate_limits import CODES_PER_CLIENT, SIGN_INS_PER_CLIENT, consume_rate_limit
from roadcue.auth.schemas import CodeRequest, CodeVerification, GoogleSignIn, SignInResult
from roadcue.auth.sessions import issue_token, revoke_session
from roadcue.database import SessionFactory
from roadcue.dependencies import RequestSession, RequestTime
from roadcue.errors import ApiError, ErrorCode
from roadcue.users.models import Account
from roadcue.users.service import build_user

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/code", status_code=204)
async def request_code(
    body: CodeRequest, request: Request, client: ClientDigest, secret: Secret, now: RequestTime
) -> None:
    """Mail a sign-in code. The response is the same whether or not an account exists."""
    session_factory: SessionFactory = request.app.state.session_factory
    mailer: Mailer = request.app.state.mailer
    async with session_factory.begin() as session:
        await consume_rate_limit(session, CODES_PER_CLIENT, client, now)
        await codes.consume_address_limits(session, secret, body.email, now)
    code = codes.generate_code()
    try:
        await mailer.send_message(create_code_message(body.email, code, body.language))
    except ApiError:
        # Retries during a mail outage must not lock the address out after it.
        async with session_factory.begin() as session:
            await codes.refund_address_limits(session, secret, body.email)
        raise
    async with session_factory.begin() as session:
        await codes.store_code(session, secret, body.email, code, now)


@router.post("/verify")
async def verify_code(
    body: CodeVerification, request: Request, client: ClientDigest, secret: Secret, now: RequestTime
) -> SignInResult:
    """Exchange a mailed code for a session token."""
    session_factory: SessionFactory = request.app.state.session_factory
    async with session_factory.begin() as session:
        await consume_rate_limit(session, SIGN_INS_PER_CLIENT, client, now)
        if await codes.redeem_code(session, secret, body.email, body.code, now):
            account = await resolve_email_account(session, body.email, now)
            return await start_session(session, secret, account, now)
    raise ApiError(400, ErrorCode.INVALID_CODE, "code is wrong, expired, used or out of attempts")


@router.post("/google")
async def sign_in_with_google(
    body: GoogleSignIn, request: Request, client: ClientDigest, secret: Secret, now: RequestTime
) -> SignInResult:
    """Exchange a Google ID token for a session token."""
    session_factory: SessionFactory = request.app.state.session_factory
    google_verifier: GoogleVerifier = request.app.state.google_verifier
    async with session_factory.begin() as session:
        await consume_rate_limit(session, SIGN_INS_PER_CLIENT, client, now)
    identity = await google_verifier.verify_token(body.id_token)
    async with session_factory.begin() as session:
        account = await resolve_google_account(session, identity, now)
        return await start_session(session, secret, account, now)


@router.post("/sign-out", status_code=204)
async def sign_out(session_id: SessionId, session: RequestSession) -> None:
    """Revoke the caller's token. Repeating the request succeeds."""
    await revoke_session(session, session_id)


async def start_session(
    session: AsyncSession, secret: SecretStr, account: Account, now: datetime
) -> SignInResult:
    return SignInResult(
        token=await issue_token(session, secret, account, now),
        user=await build_user(session, account, now),
    )
