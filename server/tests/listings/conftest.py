import pytest

from tests.listings.loopback_mls import serve_loopback_mls


@pytest.fixture
def mls():
    with serve_loopback_mls() as loopback_mls:
        yield loopback_mls
