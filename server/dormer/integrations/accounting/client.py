"""The interface to a brokerage's accounting system, and the values that it returns."""

from collections.abc import Callable
from dataclasses import dataclass, field
from datetime import date
from enum import StrEnum
from typing import Protocol

FEED_TIMEOUT_SECONDS = 120


class CommissionStatus(StrEnum):
    PENDING = "pending"
    CLOSED = "closed"


class AccountingFailure(StrEnum):
    CREDENTIALS_REJECTED = "credentials_rejected"
    FORBIDDEN_ADDRESS = "forbidden_address"
    UNREACHABLE = "unreachable"
    TIMEOUT = "timeout"
    RESPONSE_TOO_LARGE = "response_too_large"
    INVALID_RESPONSE = "invalid_response"


class AccountingError(Exception):
    def __init__(self, failure: AccountingFailure, message: str) -> None:
        super().__init__(message)
        self.failure = failure


@dataclass(frozen=True, kw_only=True)
class FeedItem:
    """One agent's commission on one side of a sale. Amounts can be negative."""

    row_number: int
    external_id: str
    agent_email: str
    transaction_external_id: str | None
    address: str | None
    status: CommissionStatus
    gross_cents: int
    agent_net_cents: int
    expected_on: date | None
    closed_on: date | None


@dataclass(frozen=True)
class RejectedRow:
    row_number: int
    external_id: str | None
    # In the admin's words.
    reason: str


FeedRow = FeedItem | RejectedRow


@dataclass(frozen=True)
class AccountingConfiguration:
    feed_url: str
    token: str = field(repr=False)


class AccountingClient(Protocol):
    def fetch_rows(self) -> list[FeedRow]:
        """Return the whole feed, or raise `AccountingError` if any part of it cannot be read."""


AccountingClientFactory = Callable[[AccountingConfiguration], AccountingClient]
