from dormer.core.audit import record_audit_event
from dormer.core.email_templates import EmailContent
from dormer.notifications.outbox import queue_email
from dormer.users.models import User


def report_security_change(user: User, action: str, summary: str) -> None:
    """Write `summary` ("Added a passkey") to the audit log, and email it to the member."""
    record_audit_event(user.brokerage_id, user.id, action, summary)
    content = EmailContent(
        heading="Your sign-in settings changed",
        paragraphs=[f"{summary}.", "If this was you, there’s nothing more to do."],
        footnote=f"If it wasn’t, ask an admin at {user.brokerage.name} to reset your sign-in right away.",
    )
    queue_email(user.brokerage_id, user.email, "Your Dormer sign-in settings changed", content)
