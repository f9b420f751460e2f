from datetime import timedelta

import pyotp
import pytest

from tests.accounts.software_passkey import SoftwarePasskey
from tests.auth.helpers import create_member


@pytest.fixture
def agent(app):
    return create_member(name="Maya Olson")


@pytest.fixture
def totp(client, clock):
    """Enrol an authenticator for `agent`, and move on to its next code."""
    totp = pyotp.TOTP(client.post("/auth/authenticator").json["secret"])
    client.post("/auth/authenticator/confirmation", json={"code": totp.now()})
    clock.shift(timedelta(seconds=30))
    return totp


@pytest.fixture
def recovery_codes(client):
    return client.post("/auth/recovery-codes").json["codes"]


@pytest.fixture
def passkey(client):
    software_passkey = SoftwarePasskey()
    assert software_passkey.register(client).status_code == 201
    return software_passkey
