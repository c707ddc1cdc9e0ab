import asyncio
import base64
import time

import jwt
import pytest

from roadcue.auth.accounts import resolve_email_account
from roadcue.auth.google import GoogleTokenVerifier
from tests.support.events import get_error
from tests.support.google import (
    CLIENT_ID,
    KEY_ID,
    generate_private_key,
    serve_certificates,
    sign_id_token,
)
from tests.support.servers import find_free_port


@pytest.fixture
def certificate_server():
    with serve_certificates() as server:
        yield server


@pytest.fixture
def google_verifier(certificate_server):
    return GoogleTokenVerifier(["other-platform", CLIENT_ID], certificate_server.url)


@pytest.fixture
def sign_in(client):
    return lambda id_token: client.post("/auth/google", json={"id_token": id_token})


@pytest.fixture
async def email_user_id(session_factory, clock):
    async with session_factory.begin() as session:
        return str((await resolve_email_account(session, "anna@example.com", clock())).id)


def get_user_id(response):
    return response.raise_for_status().json()["user"]["id"]


def encode_segments(*segments):
    return ".".join(base64.urlsafe_b64encode(segment).decode() for segment in segments)


async def test_signed_token_gives_a_working_session(client, sign_in):
    token = (await sign_in(sign_id_token())).json()["token"]

    response = await client.get("/me", headers={"Authorization": f"Bearer {token}"})

    assert response.json()["email"] == "anna@example.com"


@pytest.mark.parametrize(
    "create_token",
    [
        pytest.param(lambda: sign_id_token(aud="another-app"), id="wrong audience"),
        pytest.param(lambda: sign_id_token(iss="https://example.com"), id="wrong issuer"),
        pytest.param(lambda: sign_id_token(iat=1000, exp=int(time.time()) - 120), id="expired"),
        pytest.param(lambda: sign_id_token(generate_private_key()), id="wrong key"),
        pytest.param(lambda: jwt.encode({}, None, "none", {"kid": KEY_ID}), id="unsigned"),
        pytest.param(lambda: "токен", id="not a JWT"),
        pytest.param(lambda: encode_segments(b"[]", b"1", b"x"), id="segments are not objects"),
        pytest.param(
            lambda: encode_segments(b'{"alg":"RS256","kid":[1]}', b"{}", b"x"), id="list as key id"
        ),
    ],
)
async def test_invalid_token_is_refused(sign_in, create_token):
    assert get_error(await sign_in(create_token())) == (401, "invalid_google_token")


async def test_verified_address_joins_the_email_account(sign_in, email_user_id):
    assert get_user_id(await sign_in(sign_id_token(email="Anna@Example.com"))) == email_user_id


async def test_unverified_address_does_not_join_the_email_account(sign_in, email_user_id):
    assert get_user_id(await sign_in(sign_id_token(email_verified=False))) != email_user_id


async def test_unverified_address_is_not_stored(sign_in):
    response = await sign_in(sign_id_token(email_verified=False))

    assert response.json()["user"]["email"] is None


async def test_account_follows_the_subject_when_the_address_changes(sign_in):
    user_id = get_user_id(await sign_in(sign_id_token()))

    assert get_user_id(await sign_in(sign_id_token(email="new@example.com"))) == user_id


async def test_other_subject_with_the_same_address_gets_its_own_account(sign_in):
    user_id = get_user_id(await sign_in(sign_id_token()))

    assert get_user_id(await sign_in(sign_id_token(sub="2002"))) != user_id


async def test_simultaneous_first_sign_ins_create_one_account(sign_in):
    responses = await asyncio.gather(*(sign_in(sign_id_token()) for _ in range(5)))

    assert len(set(map(get_user_id, responses))) == 1


async def test_certificates_are_downloaded_once(sign_in, certificate_server):
    await sign_in(sign_id_token())
    await sign_in(sign_id_token())

    assert certificate_server.request_count == 1


async def test_server_without_client_ids_accepts_no_token(app, sign_in, certificate_server):
    app.state.google_verifier = GoogleTokenVerifier([], certificate_server.url)

    assert get_error(await sign_in(sign_id_token())) == (503, "google_unavailable")


@pytest.mark.parametrize(("status", "body"), [(500, b"{}"), (200, b"<html></html>")])
async def test_faulty_certificate_response_is_an_outage(sign_in, certificate_server, status, body):
    certificate_server.status, certificate_server.body = status, body

    assert get_error(await sign_in(sign_id_token())) == (503, "google_unavailable")


async def test_unreachable_google_is_an_outage(app, sign_in):
    closed_url = f"http://127.0.0.1:{find_free_port()}/certs"
    app.state.google_verifier = GoogleTokenVerifier([CLIENT_ID], closed_url)

    assert get_error(await sign_in(sign_id_token())) == (503, "google_unavailable")


async def test_sign_in_works_again_after_an_outage(sign_in, certificate_server):
    certificate_server.status = 500
    await sign_in(sign_id_token())
    certificate_server.status = 200

    assert (await sign_in(sign_id_token())).status_code == 200
