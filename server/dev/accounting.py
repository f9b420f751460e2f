"""The development accounting system. A connection to any other address uses the production adapter."""

from dataclasses import dataclass
from datetime import timedelta

from dormer.core.clock import get_today
from dormer.integrations.accounting.client import (
    AccountingClient,
    AccountingClientFactory,
    AccountingConfiguration,
    AccountingError,
    AccountingFailure,
    FeedRow,
)
from dormer.integrations.accounting.feed_records import parse_feed_record

# Followed by the email domain of the brokerage.
FEED_URL_PREFIX = "https://ledger.example/commissions/"
ACCESS_TOKEN = "ledger-dev-token"

# Mailbox, address, gross and net cents, and closing as days from today. A past closing is closed.
COMMISSIONS = [
    ("agent", "905 Alder Ct, St. Paul, MN", 11_670_00, 9_168_00, 18),
    ("agent", "4128 Linden Ave, Minneapolis, MN", 14_775_00, 12_312_00, 46),
    ("agent", "52 Garden Ter, Richfield, MN", 9_540_00, 7_495_50, -31),
    ("agent", "1187 Willow Bend", 12_300_00, 9_664_25, -58),
    ("agent", "2209 Garfield Ter, Minneapolis, MN", 10_875_00, 5_544_00, -88),
    ("agent", "67 Prairie View Dr, Woodbury, MN", 15_840_00, 11_445_00, -122),
    ("agent", "340 Cedar Shore Drive", 9_015_00, 7_081_25, -150),
    ("daniel", "118 Mill Street, Unit 604", 8_370_00, 6_277_50, 25),
    ("daniel", "77 Harbor Lane", 13_500_00, 10_125_00, -5),
    ("linh", "2741 Aspen Way", 9_870_00, 7_402_50, -40),
    ("sean", "9 Lookout Point", 38_250_00, 32_512_50, -75),
    ("former.agent", "615 Quarry Road", 7_950_00, 5_962_50, -140),
]


@dataclass(frozen=True)
class DevelopmentAccountingClient:
    configuration: AccountingConfiguration

    def fetch_rows(self) -> list[FeedRow]:
        if self.configuration.token != ACCESS_TOKEN:
            raise AccountingError(AccountingFailure.CREDENTIALS_REJECTED, "token is not ACCESS_TOKEN")
        domain = self.configuration.feed_url.removeprefix(FEED_URL_PREFIX)
        rows = []
        for row_number, (mailbox, address, gross_cents, net_cents, day_offset) in enumerate(
            COMMISSIONS, start=1
        ):
            close_date = (get_today("America/Chicago") + timedelta(days=day_offset)).isoformat()
            record = {
                "id": f"C-{1040 + row_number}",
                "agentEmail": f"{mailbox}@{domain}",
                "transactionExternalId": f"T-{700 + row_number}",
                "address": address,
                "status": "closed" if day_offset < 0 else "pending",
                "grossCents": gross_cents,
                "agentNetCents": net_cents,
                "closedOn" if day_offset < 0 else "expectedOn": close_date,
            }
            rows.append(parse_feed_record(row_number, record))
        return rows


def add_development_accounting(create_production_client: AccountingClientFactory) -> AccountingClientFactory:
    def create_client(configuration: AccountingConfiguration) -> AccountingClient:
        if configuration.feed_url.startswith(FEED_URL_PREFIX):
            return DevelopmentAccountingClient(configuration)
        return create_production_client(configuration)

    return create_client
