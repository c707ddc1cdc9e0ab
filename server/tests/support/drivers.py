"""Signed-in API users, and the fixtures that create them."""

import uuid

import pytest
from pydantic import SecretStr

from roadcue.auth.accounts import create_account
from roadcue.auth.sessions import issue_token
from tests.support.events import ORIGIN, get_position


class Driver:
    def __init__(self, client, user_id, token):
        self.client = client
        self.id = str(user_id)
        self.headers = {"Authorization": f"Bearer {token}"}

    async def send_request(self, method, path, body=None):
        return await self.client.request(method, path, json=body, headers=self.headers)

    async def get_json(self, path):
        return (await self.send_request("GET", path)).raise_for_status().json()

    async def send_report(self, north_m=0, **fields):
        return await self.send_request("POST", "/events", create_report(north_m, **fields))

    async def create_event(self, north_m=0, **fields):
        return (await self.send_report(north_m, **fields)).raise_for_status().json()["event"]

    async def send_vote(self, event_id, value, **fields):
        body = {"request_id": str(uuid.uuid4()), "value": value, "voter_position": ORIGIN, **fields}
        return await self.send_request("POST", f"/events/{event_id}/vote", body)

    async def send_reaction(self, event_id, emoji, **fields):
        body = {"request_id": str(uuid.uuid4()), "emoji": emoji, **fields}
        return await self.send_request("PUT", f"/events/{event_id}/reaction", body)

    async def send_flag(self, event_id):
        return await self.send_request("POST", f"/events/{event_id}/flag")

    async def delete_event(self, event_id):
        return await self.send_request("DELETE", f"/events/{event_id}")


def create_report(north_m=0, **fields):
    position = get_position(north_m)
    return {
        "request_id": str(uuid.uuid4()),
        "type": "police_check",
        **position,
        "reporter_position": position,
        **fields,
    }


async def insert_drivers(session_factory, jwt_secret, now, client, count):
    """Create signed-in drivers directly in the database, which bypasses the sign-in limits."""
    drivers = []
    async with session_factory.begin() as session:
        for _ in range(count):
            account = await create_account(session, f"{uuid.uuid4().hex}@example.com", now)
            token = await issue_token(session, SecretStr(jwt_secret), account, now)
            drivers.append(Driver(client, account.id, token))
    return drivers


@pytest.fixture
def create_drivers(app, client, settings, clock):
    jwt_secret = settings.jwt_secret.get_secret_value()
    return lambda count: insert_drivers(
        app.state.session_factory, jwt_secret, clock(), client, count
    )


@pytest.fixture
async def author(create_drivers):
    return (await create_drivers(1))[0]


@pytest.fixture
async def driver(create_drivers):
    return (await create_drivers(1))[0]


@pytest.fixture
async def event(author):
    """A police check that `author` reported at the origin."""
    return await author.create_event()
