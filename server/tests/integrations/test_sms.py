import json
import threading
from types import SimpleNamespace
from uuid import UUID

import pytest
from werkzeug import Request, Response

from dormer.core.outbound_http import OutboundHttpClient
from dormer.integrations import sms
from dormer.integrations.sms import HttpSmsSender, OutgoingSms, SmsDeliveryError, SmsOutcomeUnknownError
from dormer.production import create_sms_sender
from tests.loopback import serve_on_loopback

MESSAGE = OutgoingSms(message_id=UUID(int=1), phone_e164="+16125550142", text="Nguyễn’s inspection is due")
HTTP_CLIENT = OutboundHttpClient(["127.0.0.1"])


@pytest.fixture
def gateway():
    state = SimpleNamespace(status=202, requests=[], may_respond=threading.Event())
    state.may_respond.set()

    @Request.application
    def handle_request(request):
        state.requests.append((request.headers["Authorization"], json.loads(request.data)))
        state.may_respond.wait()
        return Response(status=state.status)

    with serve_on_loopback(handle_request) as url:
        state.sender = HttpSmsSender(HTTP_CLIENT, f"{url}/messages", "gateway-token")
        yield state
        state.may_respond.set()


def test_sender_posts_the_documented_request(gateway):
    gateway.sender.send_sms(MESSAGE)

    expected_body = {
        "id": "00000000-0000-0000-0000-000000000001",
        "to": "+16125550142",
        "text": "Nguyễn’s inspection is due",
    }
    assert gateway.requests == [("Bearer gateway-token", expected_body)]


def test_refusal_raises_a_delivery_error(gateway):
    gateway.status = 422

    with pytest.raises(SmsDeliveryError, match="status=422"):
        gateway.sender.send_sms(MESSAGE)


def test_timeout_has_an_unknown_outcome(gateway, monkeypatch):
    monkeypatch.setattr(sms, "SMS_TIMEOUT_SECONDS", 0.2)
    gateway.may_respond.clear()

    with pytest.raises(SmsOutcomeUnknownError):
        gateway.sender.send_sms(MESSAGE)


def test_sms_is_unavailable_without_a_gateway(settings):
    assert create_sms_sender(settings, HTTP_CLIENT) is None


def test_gateway_url_without_a_token_is_refused(settings):
    partial_settings = settings.model_copy(update={"sms_gateway_url": "https://sms.example/messages"})

    with pytest.raises(ValueError, match="SMS_GATEWAY_TOKEN"):
        create_sms_sender(partial_settings, HTTP_CLIENT)
