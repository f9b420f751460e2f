"""The production adapter: reads the feed that docs/commissions.md describes."""

import time
from dataclasses import dataclass

import httpx

from dormer.core.outbound_http import OutboundError, OutboundHttpClient
from dormer.core.spreadsheets import SpreadsheetError
from dormer.integrations.accounting.client import (
    FEED_TIMEOUT_SECONDS,
    AccountingConfiguration,
    AccountingError,
    AccountingFailure,
    FeedRow,
)
from dormer.integrations.accounting.export_file import read_export_file
from dormer.integrations.accounting.feed_records import parse_feed_record

MAX_PAGE_COUNT = 1000
MAX_ITEM_COUNT = 100_000


@dataclass(frozen=True)
class FeedClient:
    http_client: OutboundHttpClient
    configuration: AccountingConfiguration

    def fetch_rows(self) -> list[FeedRow]:
        deadline = time.monotonic() + FEED_TIMEOUT_SECONDS
        response = self._fetch_page(httpx.URL(self.configuration.feed_url), deadline)
        if response.headers.get("Content-Type", "").startswith("text/csv"):
            return _parse_csv(response)
        records, next_page_url = _parse_page(response)
        page_count = 1
        while next_page_url:
            page_count += 1
            if page_count > MAX_PAGE_COUNT or len(records) > MAX_ITEM_COUNT:
                message = f"page_count={page_count} or item_count={len(records)} exceeds its limit"
                raise AccountingError(AccountingFailure.RESPONSE_TOO_LARGE, message)
            page_records, next_page_url = _parse_page(self._fetch_page(next_page_url, deadline))
            records += page_records
        return [parse_feed_record(row_number, record) for row_number, record in enumerate(records, start=1)]

    def _fetch_page(self, url: httpx.URL, deadline: float) -> httpx.Response:
        feed_url = httpx.URL(self.configuration.feed_url)
        # The token is sent only to the origin that it was entered for.
        if (url.scheme, url.netloc) != (feed_url.scheme, feed_url.netloc):
            raise AccountingError(AccountingFailure.INVALID_RESPONSE, f"nextPageUrl has host={url.host!r}")
        headers = {
            "Authorization": f"Bearer {self.configuration.token}",
            "Accept": "application/json, text/csv",
        }
        try:
            response = self.http_client.send_request(
                httpx.Request("GET", url, headers=headers), timeout_seconds=deadline - time.monotonic()
            )
        except OutboundError as error:
            raise AccountingError(AccountingFailure(error.failure.value), str(error)) from error
        if response.status_code in (401, 403):
            raise AccountingError(AccountingFailure.CREDENTIALS_REJECTED, f"status={response.status_code}")
        if response.status_code != 200:
            raise AccountingError(AccountingFailure.UNREACHABLE, f"status={response.status_code}")
        return response


def _parse_csv(response: httpx.Response) -> list[FeedRow]:
    try:
        return read_export_file(response.content)
    except SpreadsheetError as error:
        raise AccountingError(AccountingFailure.INVALID_RESPONSE, error.fields["file"]) from error


def _parse_page(response: httpx.Response) -> tuple[list[object], httpx.URL | None]:
    try:
        page = response.json()
        records, next_page_path = page["items"], page.get("nextPageUrl")
        next_page_url = response.request.url.join(next_page_path) if next_page_path else None
    except (ValueError, KeyError, TypeError, httpx.InvalidURL) as error:
        raise AccountingError(
            AccountingFailure.INVALID_RESPONSE, "body is not {items, nextPageUrl}"
        ) from error
    if not isinstance(records, list):
        raise AccountingError(AccountingFailure.INVALID_RESPONSE, "items is not an array")
    return records, next_page_url
