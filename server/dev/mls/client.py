"""The development MLS. A connection to any other address uses the production adapter."""

import time

from dev.mls.attachments import draw_attachment
from dev.mls.catalog import (
    ENTRIES,
    ENTRIES_BY_MLS_NUMBER,
    SLOW_MLS_NUMBER,
    UNREACHABLE_MLS_NUMBER,
    build_record,
)
from dev.mls.house_photos import draw_house_photo
from dormer.integrations.mls.client import (
    MLS_TIMEOUT_SECONDS,
    MlsClient,
    MlsClientFactory,
    MlsConfiguration,
    MlsError,
    MlsFailure,
    MlsListing,
)
from dormer.integrations.mls.reso_records import parse_listing

BASE_URL = "https://api.lakes-mls.example/odata"
ACCESS_TOKEN = "lakes-dev-token"


class DevelopmentMlsClient:
    def __init__(self, configuration: MlsConfiguration) -> None:
        self._configuration = configuration

    def check_connection(self) -> None:
        if self._configuration.secret != ACCESS_TOKEN:
            raise MlsError(MlsFailure.CREDENTIALS_REJECTED, "secret is not ACCESS_TOKEN")

    def get_listing(self, mls_number: str) -> MlsListing | None:
        self.check_connection()
        if mls_number == UNREACHABLE_MLS_NUMBER:
            raise MlsError(MlsFailure.UNREACHABLE, f"mls_number={mls_number} is always unreachable")
        if mls_number == SLOW_MLS_NUMBER:
            time.sleep(MLS_TIMEOUT_SECONDS)
            raise MlsError(MlsFailure.TIMEOUT, f"mls_number={mls_number} always times out")
        entry = ENTRIES_BY_MLS_NUMBER.get(mls_number)
        return parse_listing(build_record(entry)) if entry else None

    def download_media(self, url: str, *, timeout_seconds: float, max_bytes: int) -> bytes:
        *_, mls_number, title = url.split("/")
        entry = ENTRIES_BY_MLS_NUMBER[mls_number]
        if title == "Photo":
            return draw_house_photo(ENTRIES.index(entry))
        return draw_attachment(title, f"{entry.address}, {entry.city}")


def add_development_mls(create_production_client: MlsClientFactory) -> MlsClientFactory:
    def create_client(configuration: MlsConfiguration) -> MlsClient:
        if configuration.base_url == BASE_URL:
            return DevelopmentMlsClient(configuration)
        return create_production_client(configuration)

    return create_client
