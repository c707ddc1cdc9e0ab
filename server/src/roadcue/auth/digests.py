"""Keyed digests, which keep codes, email addresses and IP addresses out of the database."""

import hmac

from pydantic import SecretStr


def compute_digest(secret: SecretStr, *parts: str) -> str:
    """Return the HMAC of `parts`. A plain hash of a six-digit code is easy to reverse."""
    # The prefix cannot start a JWT, so no digest is a valid token signature.
    message = "\0".join(("digest", *parts))
    return hmac.new(secret.get_secret_value().encode(), message.encode(), "sha256").hexdigest()
