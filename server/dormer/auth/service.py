"""Password sign-in: brokerage lookup, password, then a six-digit code."""

import hmac
import secrets
from datetime import timedelta

from sqlalchemy import delete, select

from dormer.auth.models import LoginChallenge
from dormer.auth.passwords import verify_password
from dormer.auth.schemas import LoginInput, Lookup, MfaChallenge, MfaInput, SignInMode, TokenPair
from dormer.auth.sessions import require_active_subscription, start_login_session
from dormer.auth.throttle import count_sign_in_attempt, reset_sign_in_attempts
from dormer.brokerages.service import find_brokerage_by_email
from dormer.core.audit import record_audit_event
from dormer.core.clock import get_now
from dormer.core.database import commit_session, db, insert_record
from dormer.core.email_templates import EmailContent, render_email_html, render_email_text
from dormer.core.encryption import hash_token
from dormer.core.errors import ApiError
from dormer.integrations.mail import MailDeliveryError, OutgoingEmail
from dormer.integrations.registry import get_integrations
from dormer.users.models import User

CODE_LIFETIME = timedelta(minutes=10)
MAX_CODE_ATTEMPT_COUNT = 5


def look_up_brokerage(email: str) -> Lookup:
    brokerage = find_brokerage_by_email(email)
    if brokerage is None or not brokerage.subscription_active:
        raise ApiError(404, "brokerage_not_found", "no subscribed brokerage has this email's domain")
    return Lookup(SignInMode.PASSWORD, brokerage.name)


def start_password_sign_in(login_input: LoginInput) -> MfaChallenge:
    count_sign_in_attempt(login_input.email)
    user = db.session.scalar(select(User).filter_by(email=login_input.email, active=True))
    if not verify_password(user.password_hash if user else None, login_input.password) or user is None:
        if user is not None:
            _commit_failed_attempt(user, "Entered a wrong password")
        raise ApiError(401, "invalid_credentials", "email or password is incorrect")
    require_active_subscription(user)

    code = f"{secrets.randbelow(1_000_000):06d}"
    db.session.execute(delete(LoginChallenge).filter_by(user_id=user.id))
    challenge = LoginChallenge(
        brokerage_id=user.brokerage_id,
        user_id=user.id,
        code_hash=hash_token(code),
        expires_at=get_now() + CODE_LIFETIME,
    )
    insert_record(challenge)
    _send_code(user, code)
    return MfaChallenge(challenge.id)


def complete_password_sign_in(mfa_input: MfaInput) -> TokenPair:
    challenge = db.session.get(LoginChallenge, mfa_input.challenge_id, with_for_update={"of": LoginChallenge})
    if (
        challenge is None
        or challenge.expires_at <= get_now()
        or challenge.attempt_count >= MAX_CODE_ATTEMPT_COUNT
    ):
        raise ApiError(401, "code_expired", f"challenge_id={mfa_input.challenge_id} is used up or expired")
    user = challenge.user
    if not hmac.compare_digest(challenge.code_hash, hash_token(mfa_input.code)):
        challenge.attempt_count += 1
        _commit_failed_attempt(user, "Entered a wrong sign-in code")
        raise ApiError(401, "invalid_code", "code is incorrect")

    db.session.delete(challenge)
    reset_sign_in_attempts(user.email)
    record_audit_event(user.brokerage_id, user.id, "auth.signed_in", "Signed in with a password")
    return start_login_session(user, mfa_input.device_name)


def _commit_failed_attempt(user: User, summary: str) -> None:
    """Commit now, because the error response that follows rolls the request back."""
    record_audit_event(user.brokerage_id, user.id, "auth.sign_in_failed", summary)
    commit_session()


def _send_code(user: User, code: str) -> None:
    """Send within the request: the member is waiting, and has to hear of a failure."""
    content = EmailContent(
        heading="Your sign-in code",
        paragraphs=["Enter this code in Dormer. It works once, within 10 minutes."],
        highlight=code,
        footnote="If you didn’t just sign in, someone knows your password. Change it and tell your broker.",
    )
    email = OutgoingEmail(
        recipient=user.email,
        subject=f"{code} is your Dormer code",
        text=render_email_text(content),
        html=render_email_html(content),
    )
    try:
        get_integrations().mail_sender.send_email(email)
    except MailDeliveryError as error:
        raise ApiError(503, "mail_unavailable", str(error)) from error
