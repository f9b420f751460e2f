"""An admin's setup of single sign-on: save the provider's values, pass a test, then enforce it."""

from dataclasses import dataclass
from uuid import UUID

import humps
from sqlalchemy import delete, select

from dormer.auth.models import LoginSession
from dormer.auth.sessions import calculate_session_expiry, revoke_login_sessions
from dormer.brokerages.models import Brokerage
from dormer.core.audit import record_audit_event
from dormer.core.database import db
from dormer.core.encryption import encrypt_secret
from dormer.core.errors import ConflictError, InvalidFieldsError
from dormer.sso import oidc, saml
from dormer.sso.models import SsoConnection, SsoFlow, SsoProtocol
from dormer.sso.providers import SsoError, get_callback_url, get_saml_entity_id, parse_provider_url
from dormer.sso.schemas import SsoConnectionInput
from dormer.users.models import User

OAUTH2_URL_FIELDS = ("authorization_url", "token_url", "userinfo_url")
REQUIRED_FIELDS = {
    SsoProtocol.OIDC: ("issuer_url", "client_id"),
    SsoProtocol.OAUTH2: (*OAUTH2_URL_FIELDS, "client_id"),
    SsoProtocol.SAML: (),
}
OPTIONAL_FIELDS = {
    SsoProtocol.OIDC: (),
    SsoProtocol.OAUTH2: ("scope", "subject_field", "email_field"),
    SsoProtocol.SAML: ("metadata_url", "metadata_xml"),
}


@dataclass(frozen=True)
class SsoSettings:
    is_enforced: bool
    callback_url: str
    saml_entity_id: str
    connection: SsoConnection | None


def find_connection(brokerage_id: UUID) -> SsoConnection | None:
    return db.session.scalar(select(SsoConnection).filter_by(brokerage_id=brokerage_id))


def get_connection(brokerage_id: UUID) -> SsoConnection:
    connection = find_connection(brokerage_id)
    if connection is None:
        raise ConflictError("sso_not_configured", f"brokerage_id={brokerage_id} has no SSO connection")
    return connection


def get_sso_settings(brokerage: Brokerage) -> SsoSettings:
    return SsoSettings(
        brokerage.sso_enforced,
        get_callback_url(brokerage.id),
        get_saml_entity_id(brokerage.id),
        find_connection(brokerage.id),
    )


def save_connection(admin: User, connection_input: SsoConnectionInput) -> None:
    """Replace the connection with one that has yet to be tested."""
    protocol = connection_input.protocol
    field_names = (*REQUIRED_FIELDS[protocol], *OPTIONAL_FIELDS[protocol])
    connection = SsoConnection(
        brokerage_id=admin.brokerage_id,
        protocol=protocol,
        **{name: getattr(connection_input, name) or None for name in field_names},
    )
    if connection_input.client_secret and protocol != SsoProtocol.SAML:
        connection.encrypted_client_secret = encrypt_secret(connection_input.client_secret)
    else:
        connection.encrypted_client_secret = _find_reusable_secret(connection)
    _require_fields(connection)
    _check_provider(connection)
    _delete_connection(admin.brokerage)
    db.session.add(connection)
    record_audit_event(
        admin.brokerage_id, admin.id, "sso.saved", "Saved the single sign-on settings", protocol=protocol
    )


def remove_connection(admin: User) -> None:
    _delete_connection(admin.brokerage)
    record_audit_event(admin.brokerage_id, admin.id, "sso.removed", "Removed single sign-on")


def enforce_sso(login_session: LoginSession) -> None:
    """End every other login, so that everyone who stays in has passed the provider."""
    admin = login_session.user
    db.session.refresh(admin.brokerage, with_for_update={"key_share": True})
    if admin.brokerage.sso_enforced:
        return
    connection = get_connection(admin.brokerage_id)
    if connection.tested_at is None or admin.sso_signed_in_at != connection.tested_at:
        raise ConflictError("sso_not_tested", f"user_id={admin.id} has not passed a test of these settings")
    admin.brokerage.sso_enforced = True
    login_session.expires_at = calculate_session_expiry(admin)
    revoke_login_sessions(
        LoginSession.brokerage_id == admin.brokerage_id, LoginSession.id != login_session.id
    )
    record_audit_event(admin.brokerage_id, admin.id, "sso.enforced", "Turned on single sign-on")


def lift_sso_enforcement(brokerage: Brokerage, actor_id: UUID | None) -> None:
    """Enforcing again takes a new test."""
    if brokerage.sso_enforced:
        brokerage.sso_enforced = False
        get_connection(brokerage.id).tested_at = None
        record_audit_event(brokerage.id, actor_id, "sso.lifted", "Turned off single sign-on")


def _delete_connection(brokerage: Brokerage) -> None:
    db.session.refresh(brokerage, with_for_update={"key_share": True})
    if brokerage.sso_enforced:
        raise ConflictError("sso_enforced", "the connection cannot change while it is enforced")
    db.session.execute(delete(SsoFlow).filter_by(brokerage_id=brokerage.id))
    db.session.execute(delete(SsoConnection).filter_by(brokerage_id=brokerage.id))


def _find_reusable_secret(connection: SsoConnection) -> str | None:
    """A stored secret is never sent to a new address."""
    stored = find_connection(connection.brokerage_id)
    if stored and (stored.issuer_url, stored.token_url) == (connection.issuer_url, connection.token_url):
        return stored.encrypted_client_secret
    return None


def _require_fields(connection: SsoConnection) -> None:
    errors = {
        humps.camelize(name): "This can’t be blank."
        for name in REQUIRED_FIELDS[connection.protocol]
        if getattr(connection, name) is None
    }
    if connection.protocol != SsoProtocol.SAML and not connection.has_client_secret:
        errors["clientSecret"] = "Enter the client secret."
    if connection.protocol == SsoProtocol.SAML and bool(connection.metadata_url) == bool(
        connection.metadata_xml
    ):
        errors["metadataUrl"] = "Enter either the metadata’s address or its XML."
    if errors:
        raise InvalidFieldsError(errors)


def _check_provider(connection: SsoConnection) -> None:
    """Report a wrong address under its field now, instead of at the test sign-in."""
    field_name = "issuer_url"
    try:
        match connection.protocol:
            case SsoProtocol.OIDC:
                oidc.fetch_configuration(connection)
            case SsoProtocol.OAUTH2:
                for field_name in OAUTH2_URL_FIELDS:
                    parse_provider_url(getattr(connection, field_name))
            case SsoProtocol.SAML:
                field_name = "metadata_url" if connection.metadata_url else "metadata_xml"
                saml.load_settings(connection)
    except SsoError as error:
        raise InvalidFieldsError({humps.camelize(field_name): str(error)}) from error
