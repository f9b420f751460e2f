import httpx
import pytest
from werkzeug import Request, Response

from dormer.core.outbound_http import OutboundError, OutboundHttpClient
from tests.loopback import serve_on_loopback

LOOPBACK_CLIENT = OutboundHttpClient(["127.0.0.1"], resolve_host=lambda _: ["127.0.0.1"])


@Request.application
def answer_request(request):
    if location := request.args.get("location"):
        return Response(status=302, headers={"Location": location})
    return Response(request.headers.get("Authorization", "no credential"))


@pytest.fixture
def server_url():
    with serve_on_loopback(answer_request) as url:
        yield url


def send_get(url, **options):
    request = httpx.Request("GET", url, headers={"Authorization": "Bearer token"})
    return LOOPBACK_CLIENT.send_request(request, timeout_seconds=5, **options)


@pytest.mark.parametrize("url", ["http://mls.example/", "https://mls.example/"])
def test_host_that_is_not_allowed_must_be_public_https(url):
    with pytest.raises(OutboundError) as raised:
        LOOPBACK_CLIENT.resolve_permitted_address(httpx.URL(url))

    assert raised.value.failure == "forbidden_address"


def test_redirect_to_a_private_address_is_refused(server_url):
    with pytest.raises(OutboundError) as raised:
        send_get(f"{server_url}/?location=https://mls.example/")

    assert raised.value.failure == "forbidden_address"


def test_redirect_within_an_origin_keeps_the_credential(server_url):
    assert send_get(f"{server_url}/?location=/other").text == "Bearer token"


def test_redirect_to_another_origin_drops_the_credential(server_url):
    with serve_on_loopback(answer_request) as other_url:
        assert send_get(f"{server_url}/?location={other_url}").text == "no credential"


def test_response_over_the_limit_is_refused(server_url):
    with pytest.raises(OutboundError) as raised:
        send_get(server_url, max_response_bytes=4)

    assert raised.value.failure == "response_too_large"
