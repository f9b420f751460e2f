"""WebAuthn ceremonies. A passkey needs user verification, and then counts as both factors."""

from datetime import timedelta
from urllib.parse import urlsplit
from uuid import UUID

from sqlalchemy import delete, select
from webauthn import verify_authentication_response, verify_registration_response
from webauthn.helpers import bytes_to_base64url, generate_challenge, parse_authentication_credential_json
from webauthn.helpers.cose import COSEAlgorithmIdentifier
from webauthn.helpers.exceptions import WebAuthnException

from dormer.auth.models import Passkey, PasskeyChallenge, SignInMethod
from dormer.auth.schemas import (
    PasskeyAssertionInput,
    PasskeyAttestationInput,
    PasskeyCreationOptions,
    PasskeyRequestOptions,
    PasskeySignInInput,
    TokenPair,
)
from dormer.auth.sessions import SsoRequiredError, complete_sign_in
from dormer.core.clock import get_now
from dormer.core.database import commit_session, db, insert_record
from dormer.core.errors import ApiError
from dormer.core.settings import get_settings
from dormer.users.models import User

CHALLENGE_LIFETIME = timedelta(minutes=5)
# Under single sign-on, a passkey works only this long after a sign-in at the identity provider.
SSO_RENEWAL_WINDOW = timedelta(hours=24)
ALGORITHMS = [COSEAlgorithmIdentifier.ECDSA_SHA_256, COSEAlgorithmIdentifier.RSASSA_PKCS1_v1_5_SHA_256]


class InvalidPasskeyError(ApiError):
    def __init__(self, message: str) -> None:
        super().__init__(400, "invalid_passkey", message)


def list_passkeys(user: User) -> list[Passkey]:
    return list(db.session.scalars(select(Passkey).filter_by(user_id=user.id).order_by(Passkey.created_at)))


def create_request_options() -> PasskeyRequestOptions:
    """List no credentials: passkeys are discoverable, and a list would reveal who has an account."""
    challenge = _create_challenge(user_id=None)
    return PasskeyRequestOptions(challenge.id, bytes_to_base64url(challenge.challenge), _get_rp_id())


def create_creation_options(user: User) -> PasskeyCreationOptions:
    challenge = _create_challenge(user.id)
    return PasskeyCreationOptions(
        challenge_id=challenge.id,
        challenge=bytes_to_base64url(challenge.challenge),
        rp_id=_get_rp_id(),
        user_handle=bytes_to_base64url(user.id.bytes),
        user_name=user.email,
        user_display_name=user.name,
        algorithms=[algorithm.value for algorithm in ALGORITHMS],
        excluded_credential_ids=[bytes_to_base64url(key.credential_id) for key in list_passkeys(user)],
    )


def register_passkey(user: User, attestation: PasskeyAttestationInput) -> Passkey:
    challenge = _consume_challenge(attestation.challenge_id, user.id)
    response = {
        "clientDataJSON": attestation.client_data_json,
        "attestationObject": attestation.attestation_object,
    }
    try:
        registration = verify_registration_response(
            credential=_build_credential(attestation.credential_id, response),
            expected_challenge=challenge,
            expected_rp_id=_get_rp_id(),
            expected_origin=_list_origins(),
            require_user_verification=True,
            supported_pub_key_algs=ALGORITHMS,
        )
    except (WebAuthnException, ValueError) as error:
        raise InvalidPasskeyError(f"attestation was refused: {error}") from error
    passkey = Passkey(
        brokerage_id=user.brokerage_id,
        user_id=user.id,
        name=attestation.name,
        credential_id=registration.credential_id,
        public_key=registration.credential_public_key,
        sign_count=registration.sign_count,
    )
    return insert_record(passkey)


def verify_passkey_assertion(assertion: PasskeyAssertionInput) -> User:
    """Return the member whose passkey signed the challenge."""
    challenge = _consume_challenge(assertion.challenge_id, user_id=None)
    response = {
        "clientDataJSON": assertion.client_data_json,
        "authenticatorData": assertion.authenticator_data,
        "signature": assertion.signature,
    }
    try:
        credential = parse_authentication_credential_json(
            _build_credential(assertion.credential_id, response)
        )
        passkey = db.session.scalar(select(Passkey).filter_by(credential_id=credential.raw_id))
        if passkey is None:
            raise InvalidPasskeyError("credential_id is not registered")
        authentication = verify_authentication_response(
            credential=credential,
            expected_challenge=challenge,
            expected_rp_id=_get_rp_id(),
            expected_origin=_list_origins(),
            credential_public_key=passkey.public_key,
            credential_current_sign_count=passkey.sign_count,
            require_user_verification=True,
        )
    except (WebAuthnException, ValueError) as error:
        raise InvalidPasskeyError(f"assertion was refused: {error}") from error
    passkey.sign_count = authentication.new_sign_count
    passkey.last_used_at = get_now()
    return passkey.user


def sign_in_with_passkey(sign_in_input: PasskeySignInInput) -> TokenPair:
    user = verify_passkey_assertion(sign_in_input.assertion)
    has_recent_sso = user.sso_signed_in_at and get_now() - user.sso_signed_in_at < SSO_RENEWAL_WINDOW
    if user.brokerage.sso_enforced and not has_recent_sso:
        raise SsoRequiredError(user.brokerage_id)
    return complete_sign_in(user, sign_in_input.device_name, SignInMethod.PASSKEY)


def _create_challenge(user_id: UUID | None) -> PasskeyChallenge:
    return insert_record(
        PasskeyChallenge(
            user_id=user_id, challenge=generate_challenge(), expires_at=get_now() + CHALLENGE_LIFETIME
        )
    )


def _consume_challenge(challenge_id: UUID, user_id: UUID | None) -> bytes:
    """Delete and commit, so that a challenge is used up whether or not its response verifies."""
    challenge = db.session.scalar(
        delete(PasskeyChallenge)
        .filter_by(id=challenge_id, user_id=user_id)
        .where(PasskeyChallenge.expires_at > get_now())
        .returning(PasskeyChallenge.challenge)
    )
    commit_session()
    if challenge is None:
        raise InvalidPasskeyError(f"challenge_id={challenge_id} is used up or expired")
    return challenge


def _build_credential(credential_id: str, response: dict[str, str]) -> dict[str, object]:
    return {"id": credential_id, "rawId": credential_id, "type": "public-key", "response": response}


def _get_rp_id() -> str:
    settings = get_settings()
    return settings.passkey_rp_id or str(urlsplit(settings.public_url).hostname)


def _list_origins() -> list[str]:
    """iOS reports the relying party's HTTPS origin, and Android the hash of the app's certificate."""
    settings = get_settings()
    android_origins = [
        f"android:apk-key-hash:{bytes_to_base64url(bytes.fromhex(fingerprint.replace(':', '')))}"
        for fingerprint in settings.android_certificate_fingerprints
    ]
    return [f"https://{_get_rp_id()}", *android_origins, *settings.passkey_extra_origins]
