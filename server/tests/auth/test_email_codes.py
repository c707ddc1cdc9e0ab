import asyncio
import re

import httpx
import pytest
from sqlalchemy import text

from tests.support.events import get_error

EMAIL = "anna@example.com"


@pytest.fixture
def request_code(client, mailer):
    async def request_and_read_code(email=EMAIL, **fields):
        (await client.post("/auth/code", json={"email": email, **fields})).raise_for_status()
        return re.search(r"\d{6}", mailer.messages[-1].get_content())[0]

    return request_and_read_code


@pytest.fixture
def verify_code(client):
    return lambda code, email=EMAIL: client.post(
        "/auth/verify", json={"email": email, "code": code}
    )


def get_other_code(code):
    return f"{(int(code) + 1) % 1_000_000:06}"


async def request_code_from(app, host, email):
    transport = httpx.ASGITransport(app, client=(host, 1234))
    async with httpx.AsyncClient(transport=transport, base_url="http://localhost") as client:
        return await client.post("/auth/code", json={"email": email})


async def test_mailed_code_gives_a_working_token(client, request_code, verify_code):
    result = (await verify_code(await request_code())).json()

    response = await client.get("/me", headers={"Authorization": f"Bearer {result['token']}"})

    assert response.json() == result["user"]


async def test_address_is_trimmed_and_case_folded(request_code, verify_code):
    first = await verify_code(await request_code())

    second = await verify_code(await request_code("  Anna@EXAMPLE.com "), "ANNA@example.com\n")

    assert second.json()["user"]["id"] == first.json()["user"]["id"]


async def test_pasted_code_with_spaces_is_accepted(request_code, verify_code):
    code = await request_code()

    assert (await verify_code(f" {code[:3]}\u00a0{code[3:]}\n")).status_code == 200


async def test_default_nickname_reveals_nothing_of_the_address(request_code, verify_code):
    response = await verify_code(await request_code())

    assert re.fullmatch(r"Driver\d{5}", response.json()["user"]["nickname"])


async def test_simultaneous_verifications_use_a_code_once(request_code, verify_code):
    code = await request_code()

    responses = await asyncio.gather(*(verify_code(code) for _ in range(5)))

    assert sorted(response.status_code for response in responses) == [200, 400, 400, 400, 400]


@pytest.mark.parametrize(("delay_s", "expected_status"), [(599, 200), (600, 400)])
async def test_code_is_valid_for_ten_minutes(
    request_code, verify_code, clock, delay_s, expected_status
):
    code = await request_code()
    clock.advance_time(seconds=delay_s)

    assert (await verify_code(code)).status_code == expected_status


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 400)])
async def test_code_allows_five_attempts(request_code, verify_code, failure_count, expected_status):
    code = await request_code()
    await asyncio.gather(*(verify_code(get_other_code(code)) for _ in range(failure_count)))

    assert (await verify_code(code)).status_code == expected_status


async def test_code_is_bound_to_its_address(request_code, verify_code):
    response = await verify_code(await request_code(), "boris@example.com")

    assert get_error(response) == (400, "invalid_code")


async def test_new_code_replaces_the_previous_one(request_code, verify_code, monkeypatch):
    monkeypatch.setattr("roadcue.auth.codes.generate_code", iter(["111111", "222222"]).__next__)
    previous_code = await request_code()
    await request_code()

    assert get_error(await verify_code(previous_code)) == (400, "invalid_code")


async def test_code_and_address_are_stored_only_as_digests(request_code, session_factory):
    code = await request_code()

    async with session_factory() as session:
        result = await session.execute(text("SELECT email_digest, code_digest FROM sign_in_codes"))

    digests = result.one()
    assert all(re.fullmatch("[0-9a-f]{64}", digest) for digest in digests)
    assert code not in digests


async def test_response_is_the_same_with_and_without_an_account(client, request_code, verify_code):
    await verify_code(await request_code())

    known = await client.post("/auth/code", json={"email": EMAIL})
    unknown = await client.post("/auth/code", json={"email": "boris@example.com"})

    assert (known.status_code, known.content) == (unknown.status_code, unknown.content)


@pytest.mark.parametrize(
    ("language", "expected_subject"),
    [("en", "{} is your Roadcue code"), ("ru", "{} — ваш код для входа в Roadcue")],
)
async def test_mail_is_in_the_requested_language(request_code, mailer, language, expected_subject):
    code = await request_code(language=language)

    assert mailer.messages[0]["Subject"] == expected_subject.format(code)


@pytest.mark.parametrize("email", ["anna", "anna@example.com\r\nBcc: b@example.com", "a\0@b.com"])
async def test_malformed_address_is_refused(client, email):
    response = await client.post("/auth/code", json={"email": email})

    assert get_error(response) == (422, "invalid_request")


async def test_address_gets_five_codes_an_hour_from_any_clients(app, mailer):
    responses = await asyncio.gather(
        *(request_code_from(app, f"192.0.2.{index}", EMAIL) for index in range(8))
    )

    assert len(mailer.messages) == 5
    assert [r.headers["Retry-After"] for r in responses if r.status_code == 429] == ["3600"] * 3


async def test_address_gets_twenty_codes_a_day(client, request_code, clock):
    for _ in range(20):
        await request_code()
        clock.advance_time(hours=1)

    response = await client.post("/auth/code", json={"email": EMAIL})

    assert get_error(response) == (429, "rate_limited")


async def test_one_ipv6_network_gets_one_hundred_codes_an_hour(app):
    for index in range(100):
        await request_code_from(app, f"2001:db8::{index}", f"user{index}@example.com")

    same_network = await request_code_from(app, "2001:db8::ffff", EMAIL)
    other_network = await request_code_from(app, "2001:db8:0:1::1", EMAIL)

    assert (same_network.status_code, other_network.status_code) == (429, 204)
