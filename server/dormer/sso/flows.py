"""A sign-in from app to provider and back: start, callback, and the exchange of a one-time code."""

import hmac
import secrets
from collections.abc import Mapping
from datetime import timedelta
from typing import Protocol
from uuid import UUID

from authlib.common.urls import add_params_to_uri
from authlib.oauth2.rfc7636 import create_s256_code_challenge
from sqlalchemy import delete

from dormer.auth.models import SignInMethod
from dormer.auth.schemas import TokenPair
from dormer.auth.service import get_subscribed_brokerage
from dormer.auth.sessions import complete_sign_in
from dormer.core.audit import record_audit_event
from dormer.core.clock import get_now
from dormer.core.database import commit_session, db, insert_record
from dormer.core.encryption import hash_token
from dormer.core.errors import ApiError, ConflictError, InvalidFieldsError
from dormer.core.settings import get_settings
from dormer.sso import oauth2, oidc, saml
from dormer.sso.connections import get_connection
from dormer.sso.identities import resolve_member
from dormer.sso.models import SsoConnection, SsoFlow, SsoGrant, SsoProtocol
from dormer.sso.providers import AssertedIdentity, SsoError
from dormer.sso.schemas import SsoExchangeInput, SsoFlowInput, SsoRedirect, SsoStartInput
from dormer.users.models import User

FLOW_LIFETIME = timedelta(minutes=10)
GRANT_LIFETIME = timedelta(seconds=60)
MAX_ERROR_LENGTH = 300


class ProtocolModule(Protocol):
    def build_authorization_url(
        self, connection: SsoConnection, flow: SsoFlow, *, force_login: bool
    ) -> str: ...

    def verify_callback(
        self, connection: SsoConnection, flow: SsoFlow, parameters: Mapping[str, str]
    ) -> AssertedIdentity: ...


PROTOCOL_MODULES: dict[SsoProtocol, ProtocolModule] = {
    SsoProtocol.OIDC: oidc,
    SsoProtocol.OAUTH2: oauth2,
    SsoProtocol.SAML: saml,
}


def start_sign_in(start_input: SsoStartInput) -> SsoRedirect:
    brokerage = get_subscribed_brokerage(start_input.email)
    if not brokerage.sso_enforced:
        raise ConflictError("sso_not_configured", f"brokerage_id={brokerage.id} uses passwords")
    return _start_flow(get_connection(brokerage.id), start_input, tester_id=None)


def start_test(admin: User, flow_input: SsoFlowInput) -> SsoRedirect:
    return _start_flow(get_connection(admin.brokerage_id), flow_input, admin.id)


def consume_flow(brokerage_id: UUID, state: str) -> SsoFlow | None:
    """Delete and commit, so that a flow takes one response only, valid or not."""
    try:
        flow_id = UUID(state)
    except ValueError:
        return None
    statement = delete(SsoFlow).filter_by(id=flow_id, brokerage_id=brokerage_id)
    flow = db.session.scalar(statement.where(SsoFlow.expires_at > get_now()).returning(SsoFlow))
    commit_session()
    return flow


def complete_flow(flow: SsoFlow, parameters: Mapping[str, str]) -> str:
    """Return the app's link: with `code` for a sign-in, `test` for a passed test, or `error`."""
    connection = get_connection(flow.brokerage_id)
    try:
        asserted = PROTOCOL_MODULES[connection.protocol].verify_callback(connection, flow, parameters)
        user = resolve_member(flow, asserted)
    except SsoError as error:
        _record_failure(connection, error)
        summary = f"Refused a single sign-on. {connection.last_error}"
        record_audit_event(flow.brokerage_id, None, "auth.sign_in_failed", summary)
        return _build_app_link(flow, "error", error.failure)

    user.sso_signed_in_at = connection.last_success_at = get_now()
    if flow.tester_id is not None:
        connection.tested_at = user.sso_signed_in_at
        record_audit_event(user.brokerage_id, user.id, "sso.tested", "Passed a single sign-on test")
        return _build_app_link(flow, "test", "passed")
    return _build_app_link(flow, "code", _issue_grant(flow, user))


def exchange_grant(exchange_input: SsoExchangeInput) -> TokenPair:
    statement = delete(SsoGrant).filter_by(code_hash=hash_token(exchange_input.code))
    grant = db.session.scalar(statement.where(SsoGrant.expires_at > get_now()).returning(SsoGrant))
    # A code is used up even by a wrong verifier.
    commit_session()
    code_challenge = create_s256_code_challenge(exchange_input.code_verifier.encode())
    if grant is None or not hmac.compare_digest(grant.app_code_challenge.encode(), code_challenge.encode()):
        raise ApiError(401, "sso_code_invalid", "code is used up or expired, or code_verifier does not match")
    user = db.session.get_one(User, grant.user_id)
    return complete_sign_in(user, exchange_input.device_name, SignInMethod.SSO)


def _start_flow(connection: SsoConnection, flow_input: SsoFlowInput, tester_id: UUID | None) -> SsoRedirect:
    if not flow_input.redirect_uri.startswith(tuple(get_settings().app_link_prefixes)):
        raise InvalidFieldsError({"redirectUri": "This version of the app can’t use single sign-on here."})
    flow = SsoFlow(
        brokerage_id=connection.brokerage_id,
        app_redirect_uri=flow_input.redirect_uri,
        app_code_challenge=flow_input.code_challenge,
        provider_code_verifier=secrets.token_urlsafe(48),
        nonce=secrets.token_urlsafe(32),
        tester_id=tester_id,
        expires_at=get_now() + FLOW_LIFETIME,
    )
    try:
        url = PROTOCOL_MODULES[connection.protocol].build_authorization_url(
            connection, insert_record(flow), force_login=flow_input.force_login
        )
    except SsoError as error:
        _record_failure(connection, error)
        commit_session()
        raise ApiError(502, error.failure, str(error)) from error
    return SsoRedirect(url)


def _issue_grant(flow: SsoFlow, user: User) -> str:
    code = secrets.token_urlsafe(32)
    db.session.add(
        SsoGrant(
            brokerage_id=user.brokerage_id,
            user_id=user.id,
            code_hash=hash_token(code),
            app_code_challenge=flow.app_code_challenge,
            expires_at=get_now() + GRANT_LIFETIME,
        )
    )
    return code


def _record_failure(connection: SsoConnection, error: SsoError) -> None:
    connection.last_error_at = get_now()
    # The message can quote whatever a caller posted.
    connection.last_error = "".join(filter(str.isprintable, str(error)))[:MAX_ERROR_LENGTH]


def _build_app_link(flow: SsoFlow, name: str, value: str) -> str:
    link: str = add_params_to_uri(flow.app_redirect_uri, [(name, value)])
    return link
