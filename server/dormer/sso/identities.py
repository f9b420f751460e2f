"""Maps the identity that a provider asserted to a member. Single sign-on never creates one."""

from sqlalchemy import delete, select

from dormer.brokerages.service import get_email_domain, list_email_domains
from dormer.core.database import db
from dormer.sso.models import SsoFlow, SsoIdentity
from dormer.sso.providers import AssertedIdentity, SsoError, SsoFailure
from dormer.users.models import User


def resolve_member(flow: SsoFlow, asserted: AssertedIdentity) -> User:
    """Match by subject. Only a member's first sign-in matches by email, and that binds the subject."""
    if get_email_domain(asserted.email) not in list_email_domains(flow.brokerage_id):
        raise SsoError(SsoFailure.NOT_A_MEMBER, f"{asserted.email} isn’t in one of your email domains.")
    identities = select(SsoIdentity).filter_by(brokerage_id=flow.brokerage_id, issuer=asserted.issuer)
    identity = db.session.scalar(identities.filter_by(subject=asserted.subject))
    members = select(User).filter_by(brokerage_id=flow.brokerage_id, email=asserted.email)
    user = identity.user if identity else db.session.scalar(members)
    if user is None or not user.active:
        raise SsoError(SsoFailure.NOT_A_MEMBER, f"{asserted.email} isn’t an active member.")
    if flow.tester_id not in (None, user.id):
        raise SsoError(SsoFailure.WRONG_MEMBER, f"The test signed in {user.email}, not the admin who ran it.")
    if identity is None:
        if db.session.scalar(identities.filter_by(user_id=user.id)) is not None:
            message = f"{user.email} has a new user ID at the provider. Reset their sign-in to accept it."
            raise SsoError(SsoFailure.NOT_A_MEMBER, message)
        db.session.add(
            SsoIdentity(
                brokerage_id=user.brokerage_id,
                user_id=user.id,
                issuer=asserted.issuer,
                subject=asserted.subject,
            )
        )
    return user


def delete_sso_identities(user: User) -> None:
    user.sso_signed_in_at = None
    db.session.execute(delete(SsoIdentity).filter_by(user_id=user.id))
