"""The codes that a member holds: those of an authenticator app, and recovery codes."""

import re
import secrets

import pyotp
from pyotp.exceptions import OTPVerificationError
from sqlalchemy import delete, func, select

from dormer.auth.models import Authenticator, RecoveryCode
from dormer.core.audit import record_audit_event
from dormer.core.database import db
from dormer.core.encryption import decrypt_secret, hash_token
from dormer.users.models import User

# One 30-second step either way, for slow typing and clock drift.
TOTP_WINDOW_STEP_COUNT = 1
RECOVERY_CODE_COUNT = 10
# Without 0, 1, I, L and O, which are easy to misread. Twelve characters give 59 bits.
RECOVERY_CODE_ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"
RECOVERY_CODE_GROUP_COUNT = 3
RECOVERY_CODE_GROUP_LENGTH = 4


def find_authenticator(user: User) -> Authenticator | None:
    """Lock the row, so that two requests cannot both redeem one code."""
    return db.session.scalar(select(Authenticator).filter_by(user_id=user.id).with_for_update())


def has_authenticator(user: User) -> bool:
    return db.session.scalar(select(Authenticator.confirmed_at).filter_by(user_id=user.id)) is not None


def redeem_authenticator_code(authenticator: Authenticator, code: str) -> bool:
    totp = pyotp.TOTP(decrypt_secret(authenticator.encrypted_secret))
    try:
        time_step = totp.verify_and_get_timecode(_normalize_code(code), valid_window=TOTP_WINDOW_STEP_COUNT)
    except OTPVerificationError:
        return False
    if time_step <= authenticator.last_time_step:
        return False
    authenticator.last_time_step = time_step
    return True


def redeem_personal_code(user: User, code: str) -> bool:
    """Use up `code` if it comes from the member's authenticator or is one of their recovery codes."""
    authenticator = find_authenticator(user)
    if authenticator and authenticator.confirmed_at and redeem_authenticator_code(authenticator, code):
        return True
    return _redeem_recovery_code(user, code)


def count_recovery_codes(user: User) -> int:
    return db.session.scalars(select(func.count()).where(RecoveryCode.user_id == user.id)).one()


def replace_recovery_codes(user: User) -> list[str]:
    """Return a new set of codes. Only their hashes are stored, so they cannot be shown again."""
    db.session.execute(delete(RecoveryCode).filter_by(user_id=user.id))
    codes = [_generate_recovery_code() for _ in range(RECOVERY_CODE_COUNT)]
    db.session.add_all(
        RecoveryCode(brokerage_id=user.brokerage_id, user_id=user.id, code_hash=_hash_recovery_code(code))
        for code in codes
    )
    return codes


def _redeem_recovery_code(user: User, code: str) -> bool:
    statement = delete(RecoveryCode).filter_by(user_id=user.id, code_hash=_hash_recovery_code(code))
    if db.session.scalar(statement.returning(RecoveryCode.id)) is None:
        return False
    record_audit_event(user.brokerage_id, user.id, "auth.recovery_code_used", "Used a recovery code")
    return True


def _generate_recovery_code() -> str:
    return "-".join(
        "".join(secrets.choice(RECOVERY_CODE_ALPHABET) for _ in range(RECOVERY_CODE_GROUP_LENGTH))
        for _ in range(RECOVERY_CODE_GROUP_COUNT)
    )


def _hash_recovery_code(code: str) -> str:
    return hash_token(_normalize_code(code))


def _normalize_code(code: str) -> str:
    return re.sub(r"[\W_]", "", code).upper()
