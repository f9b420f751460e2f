from dev.mls.client import ACCESS_TOKEN, BASE_URL
from dev.seed.context import SeedContext
from dormer.core.clock import get_now
from dormer.core.database import db, insert_record
from dormer.core.encryption import encrypt_secret
from dormer.integrations.mls.client import MlsVendor
from dormer.listings.models import MlsConnection, MlsMembership


def connect_development_mls(context: SeedContext) -> None:
    connection = insert_record(
        MlsConnection(
            brokerage_id=context.brokerage.id,
            name="Lakes MLS",
            vendor=MlsVendor.STANDARD,
            base_url=BASE_URL,
            encrypted_secret=encrypt_secret(ACCESS_TOKEN),
            tested_at=get_now(),
            last_success_at=get_now(),
        )
    )
    for index, member in enumerate([context.agent, context.admin, context.new_agent, *context.colleagues]):
        member.mls_member_id = f"50602{4180 + index * 37}"
        db.session.add(MlsMembership(user_id=member.id, connection_id=connection.id))
    db.session.flush()
