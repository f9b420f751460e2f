"""A feed on a loopback server, which the production adapter reads."""

import json
from types import SimpleNamespace

import pytest
from werkzeug import Request, Response

from dormer.commissions.sync import MIN_SYNC_INTERVAL
from tests.loopback import serve_on_loopback

FEED_TOKEN = "ledger-token"
FEED_PAGE_SIZE = 20


@pytest.fixture
def admin_client(client_for, admin):
    return client_for(admin)


@pytest.fixture
def feed(admin_client):
    """The connected feed. It serves `items`, except for a page that has an entry in `responses_by_page`."""
    state = SimpleNamespace(items=[], responses_by_page={}, request_count=0)

    @Request.application
    def serve_page(request):
        state.request_count += 1
        if request.headers["Authorization"] != f"Bearer {FEED_TOKEN}":
            return Response(status=401)
        page_index = int(request.args.get("page", 0))
        end_index = (page_index + 1) * FEED_PAGE_SIZE
        page = {
            "items": state.items[end_index - FEED_PAGE_SIZE : end_index],
            "nextPageUrl": f"?page={page_index + 1}" if end_index < len(state.items) else None,
        }
        return state.responses_by_page.get(page_index, Response(json.dumps(page)))

    with serve_on_loopback(serve_page) as url:
        state.url = f"{url}/feed"
        admin_client.put("/admin/accounting/feed", json={"feedUrl": state.url, "token": FEED_TOKEN})
        state.request_count = 0
        yield state


@pytest.fixture
def sync_items(feed, client, clock):
    """`sync_items(*items)` serves `items` and pulls to refresh."""

    def sync(*items):
        feed.items = list(items)
        clock.shift(MIN_SYNC_INTERVAL)
        assert client.post("/commissions/sync").status_code == 204

    return sync


@pytest.fixture
def build_item(agent):
    def build(item_id="C-1", **values):
        return {
            "id": item_id,
            "agentEmail": agent.email,
            "address": "905 Alder Ct",
            "status": "pending",
            "grossCents": 11_670_00,
            "agentNetCents": 9_168_00,
            "expectedOn": "2027-01-29",
            **values,
        }

    return build
