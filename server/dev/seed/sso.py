from dev.identity_provider.connections import build_connection_values
from dev.settings import API_PORT
from dormer.brokerages.models import Brokerage
from dormer.core.clock import get_now
from dormer.core.database import insert_record
from dormer.core.encryption import encrypt_secret
from dormer.sso.models import SsoConnection, SsoProtocol


def seed_sso(brokerage: Brokerage, protocol: SsoProtocol) -> None:
    """Enforce single sign-on through the provider that the development API serves."""
    values = build_connection_values(protocol, f"http://localhost:{API_PORT}")
    if "client_secret" in values:
        values["encrypted_client_secret"] = encrypt_secret(values.pop("client_secret"))
    insert_record(SsoConnection(brokerage_id=brokerage.id, protocol=protocol, tested_at=get_now(), **values))
    brokerage.sso_enforced = True
