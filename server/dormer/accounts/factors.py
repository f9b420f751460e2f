"""A member's changes to their own password, authenticator, recovery codes and passkeys."""

import pyotp
import segno
from sqlalchemy import delete

from dormer.accounts.links import revoke_account_links
from dormer.accounts.notices import report_security_change
from dormer.accounts.passwords import set_password
from dormer.accounts.schemas import AuthenticatorSetup, RecoveryCodeSet, SecurityFactors
from dormer.auth.codes import (
    count_recovery_codes,
    find_authenticator,
    has_authenticator,
    redeem_authenticator_code,
    replace_recovery_codes,
)
from dormer.auth.models import Authenticator, LoginChallenge, LoginSession, Passkey, RecoveryCode
from dormer.auth.passkeys import list_passkeys, register_passkey
from dormer.auth.schemas import PasskeyAttestationInput
from dormer.auth.sessions import require_password_mode, revoke_login_sessions
from dormer.core.clock import get_now
from dormer.core.database import db, insert_record
from dormer.core.encryption import encrypt_secret
from dormer.core.errors import ConflictError, InvalidFieldsError
from dormer.users.models import User


def get_security_factors(user: User) -> SecurityFactors:
    return SecurityFactors(has_authenticator(user), len(list_passkeys(user)), count_recovery_codes(user))


def change_password(login_session: LoginSession, password: str) -> None:
    user = login_session.user
    require_password_mode(user)
    set_password(user, password)
    revoke_pending_sign_ins(user)
    revoke_login_sessions(LoginSession.user_id == user.id, LoginSession.id != login_session.id)
    report_security_change(user, "auth.password_changed", "Changed the password")


def start_authenticator_setup(user: User) -> AuthenticatorSetup:
    require_password_mode(user)
    if has_authenticator(user):
        raise ConflictError("authenticator_exists", f"user_id={user.id} already has an authenticator")
    secret = pyotp.random_base32()
    db.session.execute(delete(Authenticator).filter_by(user_id=user.id))
    insert_record(
        Authenticator(
            brokerage_id=user.brokerage_id, user_id=user.id, encrypted_secret=encrypt_secret(secret)
        )
    )
    provisioning_uri = pyotp.TOTP(secret).provisioning_uri(user.email, issuer_name="Dormer")
    qr_code_svg = segno.make_qr(provisioning_uri).svg_inline(
        omitsize=True, light="#FFFFFF", svgclass=None, lineclass=None
    )
    return AuthenticatorSetup(secret, provisioning_uri, qr_code_svg)


def confirm_authenticator(user: User, code: str) -> RecoveryCodeSet:
    authenticator = find_authenticator(user)
    if authenticator is None or authenticator.confirmed_at is not None:
        raise ConflictError("no_authenticator_setup", f"user_id={user.id} has no unconfirmed authenticator")
    if not redeem_authenticator_code(authenticator, code):
        raise InvalidFieldsError({"code": "That code didn’t match. Enter the one your app shows now."})
    authenticator.confirmed_at = get_now()
    revoke_pending_sign_ins(user)
    report_security_change(user, "auth.authenticator_added", "Added an authenticator app")
    return RecoveryCodeSet(replace_recovery_codes(user))


def remove_authenticator(user: User) -> None:
    if has_authenticator(user):
        db.session.execute(delete(Authenticator).filter_by(user_id=user.id))
        report_security_change(user, "auth.authenticator_removed", "Removed the authenticator app")


def create_recovery_codes(user: User) -> RecoveryCodeSet:
    require_password_mode(user)
    report_security_change(user, "auth.recovery_codes_created", "Created new recovery codes")
    return RecoveryCodeSet(replace_recovery_codes(user))


def add_passkey(user: User, attestation: PasskeyAttestationInput) -> Passkey:
    passkey = register_passkey(user, attestation)
    report_security_change(user, "auth.passkey_added", f"Added the passkey “{passkey.name}”")
    return passkey


def remove_passkey(passkey: Passkey) -> None:
    report_security_change(passkey.user, "auth.passkey_removed", f"Removed the passkey “{passkey.name}”")
    db.session.delete(passkey)


def revoke_pending_sign_ins(user: User) -> None:
    """Void the emailed codes and links that were issued under the member's previous factors."""
    db.session.execute(delete(LoginChallenge).filter_by(user_id=user.id))
    revoke_account_links(user)


def revoke_all_access(user: User) -> None:
    revoke_pending_sign_ins(user)
    revoke_login_sessions(LoginSession.user_id == user.id)


def delete_all_factors(user: User) -> None:
    user.password_hash = None
    db.session.execute(delete(Authenticator).filter_by(user_id=user.id))
    db.session.execute(delete(RecoveryCode).filter_by(user_id=user.id))
    db.session.execute(delete(Passkey).filter_by(user_id=user.id))
