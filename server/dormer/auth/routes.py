from dormer.auth import passkeys, service, sessions
from dormer.auth.schemas import (
    LoginInput,
    Lookup,
    LookupInput,
    MfaChallenge,
    MfaInput,
    PasskeyRequestOptions,
    PasskeySignInInput,
    RefreshInput,
    TokenPair,
)
from dormer.core.api import ApiBlueprint, allow_anonymous
from dormer.core.rate_limits import get_sign_in_rate_limit, limiter

blueprint = ApiBlueprint("auth", __name__, url_prefix="/auth")
limiter.limit(get_sign_in_rate_limit)(blueprint)


@blueprint.post("/lookup")
@allow_anonymous
@blueprint.body(LookupInput)
@blueprint.returns(Lookup)
def look_up_brokerage(lookup_input: LookupInput) -> Lookup:
    return service.look_up_brokerage(lookup_input.email)


@blueprint.post("/login")
@allow_anonymous
@blueprint.body(LoginInput)
@blueprint.returns(MfaChallenge)
def start_password_sign_in(login_input: LoginInput) -> MfaChallenge:
    return service.start_password_sign_in(login_input)


@blueprint.post("/mfa")
@allow_anonymous
@blueprint.body(MfaInput)
@blueprint.returns(TokenPair)
def complete_password_sign_in(mfa_input: MfaInput) -> TokenPair:
    return service.complete_password_sign_in(mfa_input)


@blueprint.post("/passkey-challenges")
@allow_anonymous
@blueprint.returns(PasskeyRequestOptions, 201)
def start_passkey_sign_in() -> PasskeyRequestOptions:
    return passkeys.create_request_options()


@blueprint.post("/passkey")
@allow_anonymous
@blueprint.body(PasskeySignInInput)
@blueprint.returns(TokenPair)
def complete_passkey_sign_in(sign_in_input: PasskeySignInInput) -> TokenPair:
    return passkeys.sign_in_with_passkey(sign_in_input)


@blueprint.post("/refresh")
@allow_anonymous
@blueprint.body(RefreshInput)
@blueprint.returns(TokenPair)
def refresh_tokens(refresh_input: RefreshInput) -> TokenPair:
    return sessions.rotate_refresh_token(refresh_input.refresh_token)


@blueprint.post("/logout")
@allow_anonymous
@blueprint.body(RefreshInput)
@blueprint.returns_nothing()
def end_login_session(refresh_input: RefreshInput) -> None:
    """Take the refresh token, so that signing out also works with an inactive subscription."""
    sessions.sign_out(refresh_input.refresh_token)
