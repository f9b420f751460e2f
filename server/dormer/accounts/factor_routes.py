"""These routes are under `/auth`, where no response is stored for an `Idempotency-Key`."""

from uuid import UUID

from dormer.accounts import factors
from dormer.accounts.access import get_own_passkey, select_own_passkeys
from dormer.accounts.schemas import (
    AuthenticatorCodeInput,
    AuthenticatorSetup,
    PasskeyNameInput,
    PasskeySchema,
    PasswordChangeInput,
    RecoveryCodeSet,
    SecurityFactors,
)
from dormer.auth.authentication import get_current_login_session
from dormer.auth.fresh_sign_in import adopt_fresh_sign_in, require_fresh_sign_in
from dormer.auth.models import Passkey
from dormer.auth.passkeys import create_creation_options
from dormer.auth.schemas import PasskeyAttestationInput, PasskeyCreationOptions, RefreshInput
from dormer.core.api import ApiBlueprint
from dormer.core.pagination import Page, PageQuery, paginate
from dormer.core.rate_limits import get_sign_in_rate_limit, limiter
from dormer.users.access import get_current_user

blueprint = ApiBlueprint("factors", __name__, url_prefix="/auth")
limiter.limit(get_sign_in_rate_limit)(blueprint)


@blueprint.get("/factors")
@blueprint.returns(SecurityFactors)
def get_security_factors() -> SecurityFactors:
    return factors.get_security_factors(get_current_user())


@blueprint.post("/reauthentication")
@blueprint.body(RefreshInput)
@blueprint.returns_nothing()
def reauthenticate(refresh_input: RefreshInput) -> None:
    """Answer `fresh_sign_in_required` with the refresh token of a sign-in that was just completed."""
    adopt_fresh_sign_in(refresh_input.refresh_token)


@blueprint.put("/password")
@blueprint.body(PasswordChangeInput)
@blueprint.returns_nothing()
def change_password(change_input: PasswordChangeInput) -> None:
    """Change the password and sign out every other device."""
    require_fresh_sign_in()
    factors.change_password(get_current_login_session(), change_input.password)


@blueprint.post("/authenticator")
@blueprint.returns(AuthenticatorSetup, 201)
def start_authenticator_setup() -> AuthenticatorSetup:
    require_fresh_sign_in()
    return factors.start_authenticator_setup(get_current_user())


@blueprint.post("/authenticator/confirmation")
@blueprint.body(AuthenticatorCodeInput)
@blueprint.returns(RecoveryCodeSet)
def confirm_authenticator(code_input: AuthenticatorCodeInput) -> RecoveryCodeSet:
    require_fresh_sign_in()
    return factors.confirm_authenticator(get_current_user(), code_input.code)


@blueprint.delete("/authenticator")
@blueprint.returns_nothing()
def remove_authenticator() -> None:
    require_fresh_sign_in()
    factors.remove_authenticator(get_current_user())


@blueprint.post("/recovery-codes")
@blueprint.returns(RecoveryCodeSet, 201)
def create_recovery_codes() -> RecoveryCodeSet:
    require_fresh_sign_in()
    return factors.create_recovery_codes(get_current_user())


@blueprint.get("/passkeys")
@blueprint.query(PageQuery)
@blueprint.returns_page(PasskeySchema)
def list_passkeys(query: PageQuery) -> Page[Passkey]:
    return paginate(select_own_passkeys(get_current_user()), [Passkey.created_at, Passkey.id], query.cursor)


@blueprint.post("/passkeys/options")
@blueprint.returns(PasskeyCreationOptions, 201)
def start_passkey_registration() -> PasskeyCreationOptions:
    require_fresh_sign_in()
    return create_creation_options(get_current_user())


@blueprint.post("/passkeys")
@blueprint.body(PasskeyAttestationInput)
@blueprint.returns(PasskeySchema, 201)
def add_passkey(attestation: PasskeyAttestationInput) -> Passkey:
    """The challenge stands for the fresh sign-in that `start_passkey_registration` required."""
    return factors.add_passkey(get_current_user(), attestation)


@blueprint.patch("/passkeys/<uuid:passkey_id>")
@blueprint.body(PasskeyNameInput)
@blueprint.returns(PasskeySchema)
def rename_passkey(name_input: PasskeyNameInput, passkey_id: UUID) -> Passkey:
    passkey = get_own_passkey(get_current_user(), passkey_id)
    passkey.name = name_input.name
    return passkey


@blueprint.delete("/passkeys/<uuid:passkey_id>")
@blueprint.returns_nothing()
def remove_passkey(passkey_id: UUID) -> None:
    passkey = get_own_passkey(get_current_user(), passkey_id)
    require_fresh_sign_in()
    factors.remove_passkey(passkey)
