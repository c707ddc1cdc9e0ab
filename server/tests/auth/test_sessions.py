import secrets

import jwt
import pytest

from roadcue.auth.maintenance import purge_expired_credentials
from roadcue.auth.sessions import issue_token
from roadcue.users.models import Account
from tests.support.drivers import Driver
from tests.support.events import get_error


@pytest.mark.parametrize("headers", [{}, {"Authorization": "Bearer x.y.z"}])
async def test_request_without_a_valid_token_is_refused(client, headers):
    assert get_error(await client.get("/me", headers=headers)) == (401, "unauthenticated")


async def test_token_signed_with_another_secret_is_refused(client, driver):
    token = driver.headers["Authorization"].removeprefix("Bearer ")
    claims = jwt.decode(token, options={"verify_signature": False})
    impostor = Driver(
        client, driver.id, jwt.encode(claims, jwt.Key.load(secrets.token_hex(32), "HS256"))
    )

    assert get_error(await impostor.send_request("GET", "/me")) == (401, "unauthenticated")


async def test_sign_out_revokes_the_token_at_once(driver):
    await driver.send_request("POST", "/auth/sign-out")

    assert get_error(await driver.send_request("GET", "/me")) == (401, "unauthenticated")


async def test_sign_out_leaves_other_devices_signed_in(
    client, driver, session_factory, settings, clock
):
    async with session_factory.begin() as session:
        account = await session.get(Account, driver.id)
        token = await issue_token(session, settings.jwt_secret, account, clock())

    await driver.send_request("POST", "/auth/sign-out")

    assert (await Driver(client, driver.id, token).get_json("/me"))["id"] == driver.id


async def test_driver_who_keeps_using_the_app_stays_signed_in(driver, clock):
    for _ in range(5):
        clock.advance_time(days=80)

        assert (await driver.send_request("GET", "/me")).status_code == 200


async def test_session_ends_after_ninety_idle_days(driver, clock):
    clock.advance_time(days=90)

    assert get_error(await driver.send_request("GET", "/me")) == (401, "unauthenticated")


async def test_purge_removes_only_expired_credentials(client, driver, session_factory, clock):
    await client.post("/auth/code", json={"email": "anna@example.com"})
    clock.advance_time(days=2)

    async with session_factory.begin() as session:
        row_count = await purge_expired_credentials(session, clock())

    # One code, two counters for its address and one for its client.
    assert row_count == 4
    assert (await driver.send_request("GET", "/me")).status_code == 200
