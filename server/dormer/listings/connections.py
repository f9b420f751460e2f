"""A brokerage's MLS connections and the clients built from them."""

from sqlalchemy import select, update

from dormer.core.audit import record_audit_event
from dormer.core.clock import get_now
from dormer.core.database import db, insert_record
from dormer.core.encryption import decrypt_secret, encrypt_secret
from dormer.core.errors import InvalidFieldsError
from dormer.core.pagination import Page, paginate
from dormer.integrations.mls.client import MlsClient, MlsConfiguration, MlsError, MlsFailure, MlsVendor
from dormer.integrations.registry import get_integrations
from dormer.listings.admin_schemas import MlsConnectionInput
from dormer.listings.models import MlsConnection, MlsMembership
from dormer.users.models import User


def find_member_connection(user: User) -> MlsConnection | None:
    return db.session.scalar(
        select(MlsConnection).join(MlsMembership).where(MlsMembership.user_id == user.id)
    )


def create_client(connection: MlsConnection) -> MlsClient:
    configuration = MlsConfiguration(
        vendor=connection.vendor,
        base_url=connection.base_url,
        secret=decrypt_secret(connection.encrypted_secret),
        token_url=connection.token_url,
        client_id=connection.client_id,
        originating_system_name=connection.originating_system_name,
        listing_id_prefix=connection.listing_id_prefix,
    )
    return get_integrations().create_mls_client(configuration)


def list_connections(admin: User, cursor: str | None) -> Page[MlsConnection]:
    statement = select(MlsConnection).filter_by(brokerage_id=admin.brokerage_id)
    return paginate(statement, [MlsConnection.name, MlsConnection.id], cursor)


def create_connection(admin: User, connection_input: MlsConnectionInput) -> MlsConnection:
    connection = MlsConnection(brokerage_id=admin.brokerage_id)
    _apply_input(connection, connection_input)
    record_audit_event(admin.brokerage_id, admin.id, "mls.connect", f"Connected {connection.name}")
    return insert_record(connection)


def update_connection(admin: User, connection: MlsConnection, connection_input: MlsConnectionInput) -> None:
    _apply_input(connection, connection_input)
    record_audit_event(
        admin.brokerage_id, admin.id, "mls.update", f"Changed the {connection.name} connection"
    )


def delete_connection(admin: User, connection: MlsConnection) -> None:
    """Unlink its members. Listings that were already copied stay."""
    db.session.delete(connection)
    record_audit_event(admin.brokerage_id, admin.id, "mls.disconnect", f"Disconnected {connection.name}")


def run_connection_test(connection: MlsConnection) -> None:
    try:
        create_client(connection).check_connection()
    except MlsError as error:
        connection.test_failure = error.failure
    else:
        connection.test_failure = None
    record_outcome(connection, connection.test_failure)
    connection.tested_at = get_now()


def record_outcome(connection: MlsConnection, failure: MlsFailure | None) -> None:
    """Commit separately, because the request of a failed lookup is rolled back."""
    now = get_now()
    values = {"last_failure_at": now, "last_failure": failure} if failure else {"last_success_at": now}
    with db.engine.begin() as database_connection:
        database_connection.execute(update(MlsConnection).filter_by(id=connection.id).values(values))


def _apply_input(connection: MlsConnection, connection_input: MlsConnectionInput) -> None:
    if field_errors := _list_field_errors(connection, connection_input):
        raise InvalidFieldsError(field_errors)
    connection.name = connection_input.name
    connection.vendor = connection_input.vendor
    connection.base_url = connection_input.base_url
    connection.token_url = connection_input.token_url
    connection.client_id = connection_input.client_id
    connection.originating_system_name = connection_input.originating_system_name
    connection.listing_id_prefix = (connection_input.listing_id_prefix or "").upper() or None
    if connection_input.secret:
        connection.encrypted_secret = encrypt_secret(connection_input.secret)
    connection.tested_at = connection.test_failure = None


def _list_field_errors(connection: MlsConnection, connection_input: MlsConnectionInput) -> dict[str, str]:
    field_errors = {}
    same_name = select(MlsConnection.id).filter_by(
        brokerage_id=connection.brokerage_id, name=connection_input.name
    )
    if db.session.scalar(same_name) not in (None, connection.id):
        field_errors["name"] = "Another connection has this name."
    # The stored secret must not be sent to an address that it was not entered for.
    urls = (connection_input.base_url, connection_input.token_url)
    if not connection_input.secret and urls != (connection.base_url, connection.token_url):
        field_errors["secret"] = (
            "Enter it again, because the address changed." if connection.id else "Paste it from the MLS."
        )
    uses_oauth = connection_input.token_url or connection_input.client_id
    if uses_oauth or connection_input.vendor == MlsVendor.TRESTLE:
        if not connection_input.token_url:
            field_errors["tokenUrl"] = "Enter the token address."
        if not connection_input.client_id:
            field_errors["clientId"] = "Enter the client ID."
    if connection_input.vendor == MlsVendor.MLS_GRID and not connection_input.originating_system_name:
        field_errors["originatingSystemName"] = "MLS Grid needs the originating system, like northstar."
    return field_errors
