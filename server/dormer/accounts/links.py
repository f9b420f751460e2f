"""Issues and resolves the emailed links of invitations and password resets."""

import secrets
from datetime import timedelta

from sqlalchemy import delete, select

from dormer.accounts.models import AccountLink, AccountLinkPurpose
from dormer.core.clock import get_now
from dormer.core.database import db
from dormer.core.email_templates import EmailContent, EmailLink
from dormer.core.encryption import hash_token
from dormer.core.errors import ApiError
from dormer.core.settings import get_settings
from dormer.notifications.outbox import queue_email
from dormer.users.models import User

INVITATION_LIFETIME = timedelta(days=7)
PASSWORD_RESET_LIFETIME = timedelta(minutes=30)


def send_invitation(user: User, inviter: User | None) -> None:
    """Invite `user` to set a password or, under single sign-on, to sign in with their work account."""
    brokerage_name = user.brokerage.name
    introduction = f"Dormer is where {brokerage_name} writes offers and runs transactions."
    if user.brokerage.sso_enforced:
        content = EmailContent(
            heading=f"Join {brokerage_name} on Dormer",
            paragraphs=[introduction, f"Install Dormer on your phone and sign in as {user.email}."],
        )
    else:
        url = _issue_link(user, AccountLinkPurpose.INVITATION, INVITATION_LIFETIME)
        content = EmailContent(
            heading=f"Join {brokerage_name} on Dormer",
            paragraphs=[introduction, "Install Dormer on your phone, then open this link there."],
            link=EmailLink("Choose your password", url),
            footnote=f"The link works once, within {INVITATION_LIFETIME.days} days.",
        )
    queue_email(user.brokerage_id, user.email, content.heading, content, sender=inviter)


def send_password_reset(user: User) -> None:
    url = _issue_link(user, AccountLinkPurpose.PASSWORD_RESET, PASSWORD_RESET_LIFETIME)
    content = EmailContent(
        heading="Reset your Dormer password",
        paragraphs=[
            "Open this link on your phone. You’ll also need your authenticator app, a passkey or a "
            f"recovery code. If you have none of them, an admin at {user.brokerage.name} can reset "
            "your sign-in."
        ],
        link=EmailLink("Reset password", url),
        footnote="The link works once, within 30 minutes. If you didn’t ask for it, ignore this email.",
    )
    queue_email(user.brokerage_id, user.email, content.heading, content)


def get_open_link(token: str) -> AccountLink:
    """Lock the link, so that two requests cannot both use it."""
    statement = select(AccountLink).filter_by(token_hash=hash_token(token)).with_for_update(of=AccountLink)
    link = db.session.scalar(statement)
    if link is None or link.expires_at <= get_now() or not link.user.active:
        raise ApiError(410, "link_expired", "token is unknown, used up or expired")
    return link


def revoke_account_links(user: User) -> None:
    db.session.execute(delete(AccountLink).filter_by(user_id=user.id))


def _issue_link(user: User, purpose: AccountLinkPurpose, lifetime: timedelta) -> str:
    """Return an HTTPS address, because mail apps do not open a custom scheme."""
    token = secrets.token_urlsafe(32)
    revoke_account_links(user)
    db.session.add(
        AccountLink(
            brokerage_id=user.brokerage_id,
            user_id=user.id,
            purpose=purpose,
            token_hash=hash_token(token),
            expires_at=get_now() + lifetime,
        )
    )
    return f"{get_settings().public_url}/public/account-links/{token}"
