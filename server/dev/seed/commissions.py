from dev.accounting import ACCESS_TOKEN, FEED_URL_PREFIX, DevelopmentAccountingClient
from dev.seed.context import SeedContext
from dormer.commissions.models import AccountingConnection
from dormer.commissions.reconciliation import apply_rows
from dormer.commissions.sync import SYNC_INTERVAL
from dormer.core.clock import get_now
from dormer.core.database import insert_record
from dormer.core.encryption import encrypt_secret
from dormer.integrations.accounting.client import AccountingConfiguration


def seed_commissions(context: SeedContext) -> None:
    configuration = AccountingConfiguration(f"{FEED_URL_PREFIX}{context.domain}", ACCESS_TOKEN)
    connection = insert_record(
        AccountingConnection(
            brokerage_id=context.brokerage.id,
            feed_url=configuration.feed_url,
            encrypted_token=encrypt_secret(configuration.token),
            sync_due_at=get_now() + SYNC_INTERVAL,
        )
    )
    apply_rows(connection, DevelopmentAccountingClient(configuration).fetch_rows(), is_complete=True)
