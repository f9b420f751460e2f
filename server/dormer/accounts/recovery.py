"""Setting a password from an emailed link. For a member who has joined, the mailbox alone never suffices."""

from datetime import timedelta

from sqlalchemy import exists, select

from dormer.accounts.factors import get_security_factors, revoke_all_access
from dormer.accounts.links import get_open_link, send_invitation, send_password_reset
from dormer.accounts.models import AccountLink, AccountLinkPurpose
from dormer.accounts.notices import report_security_change
from dormer.accounts.passwords import require_strong_password, set_password
from dormer.accounts.schemas import AccountLinkDetails, LinkPasswordInput
from dormer.auth.codes import redeem_personal_code
from dormer.auth.models import SignInMethod
from dormer.auth.passkeys import InvalidPasskeyError, verify_passkey_assertion
from dormer.auth.schemas import TokenPair
from dormer.auth.sessions import commit_failed_sign_in, complete_sign_in, require_password_mode
from dormer.auth.throttle import count_sign_in_attempt
from dormer.core.clock import get_now
from dormer.core.database import db
from dormer.core.errors import InvalidFieldsError
from dormer.users.models import MemberStatus, User

MIN_LINK_INTERVAL = timedelta(minutes=1)


def request_password_reset(email: str) -> None:
    """Return alike whether or not `email` has an account. An invited member gets their invitation again."""
    user = db.session.scalar(select(User).filter_by(email=email, active=True))
    if user is None or user.brokerage.sso_enforced or not user.brokerage.subscription_active:
        return
    is_recent = AccountLink.created_at > get_now() - MIN_LINK_INTERVAL
    if db.session.scalar(select(exists().where(AccountLink.user_id == user.id, is_recent))):
        return
    if user.status == MemberStatus.INVITED:
        send_invitation(user, inviter=None)
    else:
        send_password_reset(user)


def get_link_details(token: str) -> AccountLinkDetails:
    link = get_open_link(token)
    user = link.user
    require_password_mode(user)
    return AccountLinkDetails(
        link.purpose, user.name, user.email, user.brokerage.name, get_security_factors(user)
    )


def set_password_from_link(password_input: LinkPasswordInput) -> TokenPair:
    link = get_open_link(password_input.token)
    user = link.user
    require_password_mode(user)
    # Before the factor, so that a weak password does not use up a recovery code.
    require_strong_password(user, password_input.password)
    if link.purpose == AccountLinkPurpose.PASSWORD_RESET:
        _verify_second_factor(user, password_input)
        # Verifying committed, which released the link's lock.
        get_open_link(password_input.token)
        report_security_change(user, "auth.password_reset", "Reset the password")
    set_password(user, password_input.password)
    revoke_all_access(user)
    return complete_sign_in(user, password_input.device_name, SignInMethod.PASSWORD)


def _verify_second_factor(user: User, password_input: LinkPasswordInput) -> None:
    count_sign_in_attempt(user.email)
    if password_input.assertion is not None:
        if verify_passkey_assertion(password_input.assertion).id != user.id:
            raise InvalidPasskeyError(f"credential_id does not belong to user_id={user.id}")
    elif not redeem_personal_code(user, password_input.code or ""):
        commit_failed_sign_in(user, "Entered a wrong code to reset the password")
        raise InvalidFieldsError({"code": "That code didn’t work. Check it and try again."})
