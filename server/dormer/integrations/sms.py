"""Outgoing text messages through the operator's HTTP gateway. `docs/notifications.md` has its contract."""

from dataclasses import dataclass
from typing import Protocol
from uuid import UUID

import httpx

from dormer.core.outbound_http import OutboundError, OutboundFailure, OutboundHttpClient

SMS_TIMEOUT_SECONDS = 10
MAX_GATEWAY_RESPONSE_BYTES = 64 * 1024


@dataclass(frozen=True, kw_only=True)
class OutgoingSms:
    message_id: UUID
    phone_e164: str
    text: str


class SmsDeliveryError(Exception):
    """The gateway was unreachable or did not accept the message."""


class SmsOutcomeUnknownError(SmsDeliveryError):
    """The gateway may have accepted the message, so sending it again could duplicate it."""


class SmsSender(Protocol):
    def send_sms(self, sms: OutgoingSms) -> None:
        """Raise `SmsDeliveryError` unless the message was accepted."""


class HttpSmsSender:
    def __init__(self, http_client: OutboundHttpClient, gateway_url: str, gateway_token: str) -> None:
        self._http_client = http_client
        self._gateway_url = gateway_url
        self._gateway_token = gateway_token

    def send_sms(self, sms: OutgoingSms) -> None:
        request = httpx.Request(
            "POST",
            self._gateway_url,
            headers={"Authorization": f"Bearer {self._gateway_token}"},
            json={"id": str(sms.message_id), "to": sms.phone_e164, "text": sms.text},
        )
        try:
            response = self._http_client.send_request(
                request, timeout_seconds=SMS_TIMEOUT_SECONDS, max_response_bytes=MAX_GATEWAY_RESPONSE_BYTES
            )
        except OutboundError as error:
            if error.failure in (OutboundFailure.TIMEOUT, OutboundFailure.RESPONSE_TOO_LARGE):
                raise SmsOutcomeUnknownError(str(error)) from error
            raise SmsDeliveryError(str(error)) from error
        if not response.is_success:
            raise SmsDeliveryError(f"SMS gateway answered status={response.status_code}")
