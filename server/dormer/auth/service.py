"""Password sign-in: brokerage lookup, password, then a six-digit code."""

import hmac
import secrets
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select

from dormer.auth.codes import count_recovery_codes, has_authenticator, redeem_personal_code
from dormer.auth.models import LoginChallenge, SignInMethod
from dormer.auth.passwords import verify_password
from dormer.auth.schemas import LoginInput, Lookup, MfaChallenge, MfaInput, MfaMethod, SignInMode, TokenPair
from dormer.auth.sessions import (
    SsoRequiredError,
    commit_failed_sign_in,
    complete_sign_in,
    require_active_subscription,
    require_password_mode,
)
from dormer.auth.throttle import count_sign_in_attempt
from dormer.brokerages.models import Brokerage
from dormer.brokerages.service import find_brokerage_by_email
from dormer.core.clock import get_now
from dormer.core.database import db, insert_record
from dormer.core.email_templates import EmailContent, render_email_html, render_email_text
from dormer.core.encryption import hash_token
from dormer.core.errors import ApiError
from dormer.integrations.mail import MailDeliveryError, OutgoingEmail
from dormer.integrations.registry import get_integrations
from dormer.users.models import User

CODE_LIFETIME = timedelta(minutes=10)
MAX_CODE_ATTEMPT_COUNT = 5


def get_subscribed_brokerage(email: str) -> Brokerage:
    brokerage = find_brokerage_by_email(email)
    if brokerage is None or not brokerage.subscription_active:
        raise ApiError(404, "brokerage_not_found", "no subscribed brokerage has this email's domain")
    return brokerage


def look_up_brokerage(email: str) -> Lookup:
    brokerage = get_subscribed_brokerage(email)
    return Lookup(SignInMode.SSO if brokerage.sso_enforced else SignInMode.PASSWORD, brokerage.name)


def start_password_sign_in(login_input: LoginInput) -> MfaChallenge:
    user = _verify_credentials(login_input)
    db.session.execute(delete(LoginChallenge).filter_by(user_id=user.id))
    challenge = LoginChallenge(
        brokerage_id=user.brokerage_id, user_id=user.id, expires_at=get_now() + CODE_LIFETIME
    )
    method = MfaMethod.AUTHENTICATOR if has_authenticator(user) else MfaMethod.EMAIL
    if method == MfaMethod.EMAIL:
        code = f"{secrets.randbelow(1_000_000):06d}"
        challenge.code_hash = hash_token(code)
        _send_code(user, code)
    return MfaChallenge(insert_record(challenge).id, method, count_recovery_codes(user) > 0)


def complete_password_sign_in(mfa_input: MfaInput) -> TokenPair:
    # Guesses also count for the address, so that a new challenge brings no new guesses.
    count_sign_in_attempt(_get_open_challenge(mfa_input.challenge_id).user.email)
    # Counting committed, which released the challenge's lock.
    challenge = _get_open_challenge(mfa_input.challenge_id)
    user = challenge.user
    is_emailed_code = hmac.compare_digest(challenge.code_hash or "", hash_token(mfa_input.code))
    if not is_emailed_code and not redeem_personal_code(user, mfa_input.code):
        challenge.attempt_count += 1
        commit_failed_sign_in(user, "Entered a wrong sign-in code")
        raise ApiError(401, "invalid_code", "code is incorrect")
    require_password_mode(user)
    db.session.delete(challenge)
    return complete_sign_in(user, mfa_input.device_name, SignInMethod.PASSWORD)


def _verify_credentials(login_input: LoginInput) -> User:
    brokerage = find_brokerage_by_email(login_input.email)
    if brokerage is not None and brokerage.sso_enforced:
        raise SsoRequiredError(brokerage.id)
    count_sign_in_attempt(login_input.email)
    user = db.session.scalar(select(User).filter_by(email=login_input.email, active=True))
    if not verify_password(user.password_hash if user else None, login_input.password) or user is None:
        if user is not None:
            commit_failed_sign_in(user, "Entered a wrong password")
        raise ApiError(401, "invalid_credentials", "email or password is incorrect")
    require_active_subscription(user)
    return user


def _get_open_challenge(challenge_id: UUID) -> LoginChallenge:
    challenge = db.session.get(LoginChallenge, challenge_id, with_for_update={"of": LoginChallenge})
    if (
        challenge is None
        or challenge.expires_at <= get_now()
        or challenge.attempt_count >= MAX_CODE_ATTEMPT_COUNT
    ):
        raise ApiError(401, "code_expired", f"challenge_id={challenge_id} is used up or expired")
    return challenge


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
