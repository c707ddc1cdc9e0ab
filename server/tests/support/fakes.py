"""Stand-ins for the arguments of `create_app`."""

from datetime import UTC, datetime, timedelta

from roadcue.errors import ApiError, ErrorCode


class FakeClock:
    def __init__(self):
        self.now = datetime.now(UTC).replace(microsecond=0)

    def __call__(self):
        return self.now

    def advance_time(self, **duration):
        self.now += timedelta(**duration)


class FakeMailer:
    def __init__(self):
        self.messages = []

    async def send_message(self, message):
        self.messages.append(message)


class FakeGoogleVerifier:
    def __init__(self):
        self.identities_by_token = {}

    async def verify_token(self, id_token):
        if id_token not in self.identities_by_token:
            raise ApiError(401, ErrorCode.INVALID_GOOGLE_TOKEN, "id_token is not valid")
        return self.identities_by_token[id_token]
