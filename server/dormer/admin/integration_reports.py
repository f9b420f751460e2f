"""When each outside service last worked for a brokerage, and when it last failed."""

from uuid import UUID

from sqlalchemy import func, select

from dormer.admin.schemas import IntegrationKind, IntegrationReport
from dormer.brokerages.models import Brokerage
from dormer.commissions.connections import get_accounting_connection
from dormer.core.database import db
from dormer.integrations.registry import get_integrations
from dormer.listings.models import MlsConnection
from dormer.notifications.delivery import FAILURE_EXPLANATIONS
from dormer.notifications.models import OutboxChannel, OutboxMessage, OutboxStatus
from dormer.sso.connections import find_connection


def list_integration_reports(brokerage: Brokerage) -> list[IntegrationReport]:
    brokerage_id = brokerage.id
    has_sms_gateway = get_integrations().sms_sender is not None
    return [
        *_list_mls_reports(brokerage_id),
        *([_build_accounting_report(brokerage_id)] if brokerage.commissions_enabled else []),
        _build_sso_report(brokerage_id),
        _build_outbox_report(brokerage_id, OutboxChannel.EMAIL, "Email", is_configured=True),
        _build_outbox_report(brokerage_id, OutboxChannel.SMS, "Text messages", is_configured=has_sms_gateway),
    ]


def _list_mls_reports(brokerage_id: UUID) -> list[IntegrationReport]:
    statement = select(MlsConnection).filter_by(brokerage_id=brokerage_id).order_by(MlsConnection.name)
    reports = [
        IntegrationReport(
            kind=IntegrationKind.MLS,
            name=connection.name,
            last_success_at=connection.last_success_at,
            last_error_at=connection.last_failure_at,
            mls_failure=connection.last_failure,
        )
        for connection in db.session.scalars(statement)
    ]
    return reports or [IntegrationReport(kind=IntegrationKind.MLS, name="MLS", is_configured=False)]


def _build_accounting_report(brokerage_id: UUID) -> IntegrationReport:
    connection = get_accounting_connection(brokerage_id)
    return IntegrationReport(
        kind=IntegrationKind.ACCOUNTING,
        name="Accounting",
        is_configured=connection.feed_url is not None or connection.synced_at is not None,
        last_success_at=connection.synced_at,
        last_error_at=connection.failed_at,
        last_error=connection.failure_explanation,
    )


def _build_sso_report(brokerage_id: UUID) -> IntegrationReport:
    connection = find_connection(brokerage_id)
    if connection is None:
        return IntegrationReport(kind=IntegrationKind.SSO, name="Single sign-on", is_configured=False)
    return IntegrationReport(
        kind=IntegrationKind.SSO,
        name="Single sign-on",
        last_success_at=connection.last_success_at,
        last_error_at=connection.last_error_at,
        last_error=connection.last_error,
    )


def _build_outbox_report(
    brokerage_id: UUID, channel: OutboxChannel, name: str, *, is_configured: bool
) -> IntegrationReport:
    messages = select(OutboxMessage).filter_by(brokerage_id=brokerage_id, channel=channel)
    failures = messages.filter_by(status=OutboxStatus.FAILED).order_by(OutboxMessage.updated_at.desc())
    last_failed = db.session.scalar(failures.limit(1))
    return IntegrationReport(
        kind=IntegrationKind(channel.value),
        name=name,
        is_configured=is_configured,
        last_success_at=db.session.scalar(messages.with_only_columns(func.max(OutboxMessage.sent_at))),
        last_error_at=last_failed.updated_at if last_failed else None,
        last_error=FAILURE_EXPLANATIONS[last_failed.failure] if last_failed and last_failed.failure else None,
    )
