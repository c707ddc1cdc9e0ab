"""The API's single error shape, and the error type of operator commands."""

from collections.abc import Mapping
from enum import StrEnum

from pydantic import BaseModel, ValidationError


class ErrorCode(StrEnum):
    """Stable identifiers that clients branch on. Messages are for developers and may change."""

    INVALID_REQUEST = "invalid_request"
    NOT_FOUND = "not_found"
    METHOD_NOT_ALLOWED = "method_not_allowed"
    BODY_TOO_LARGE = "body_too_large"
    RATE_LIMITED = "rate_limited"
    SERVICE_UNAVAILABLE = "service_unavailable"
    INTERNAL_ERROR = "internal_error"

    UNAUTHENTICATED = "unauthenticated"
    INVALID_CODE = "invalid_code"
    INVALID_GOOGLE_TOKEN = "invalid_google_token"
    MAIL_UNAVAILABLE = "mail_unavailable"
    GOOGLE_UNAVAILABLE = "google_unavailable"
    ACCOUNT_SUSPENDED = "account_suspended"

    EVENT_NOT_FOUND = "event_not_found"
    EVENT_EXPIRED = "event_expired"
    TOO_MANY_REPORTS = "too_many_reports"
    TOO_FAR_TO_REPORT = "too_far_to_report"
    TOO_FAR_TO_VOTE = "too_far_to_vote"
    OWN_EVENT = "own_event"
    NOT_AUTHOR = "not_author"

    NO_MAP = "no_map"
    OUTSIDE_MAP = "outside_map"
    NO_ROUTE = "no_route"


class ErrorResponse(BaseModel):
    code: ErrorCode
    message: str


class ApiError(Exception):
    """A refusal that the API returns as an `ErrorResponse` with `status_code`."""

    def __init__(
        self,
        status_code: int,
        code: ErrorCode,
        message: str,
        headers: Mapping[str, str] | None = None,
    ) -> None:
        super().__init__(message)
        self.status_code = status_code
        self.code = code
        self.message = message
        self.headers = headers


class CommandError(Exception):
    """A failure that a command or job reports as one line, without a traceback."""


def describe_validation_error(error: ValidationError) -> str:
    """Describe the first problem in one line, without the input value, which can be a secret."""
    problem = error.errors()[0]
    path = ".".join(map(str, problem["loc"]))
    return f"{path}: {problem['msg']}" if path else problem["msg"]
