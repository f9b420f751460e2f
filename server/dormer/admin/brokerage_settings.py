"""The firm's licenses, its feature toggles, and how far its setup has come."""

from dataclasses import asdict

from sqlalchemy import exists, select

from dormer.admin.schemas import BrokerageDetails, BrokerageDetailsInput, FeatureTogglesInput, SetupProgress
from dormer.brokerages.models import Brokerage, Office
from dormer.brokerages.service import list_email_domains
from dormer.core.audit import record_audit_event
from dormer.core.database import db
from dormer.core.realtime import emit_to_brokerage
from dormer.forms.applicability import FormPurpose
from dormer.forms.models import LibraryForm
from dormer.listings.models import MlsConnection
from dormer.offers.approvals import find_approval
from dormer.users.models import User


def get_brokerage_details(brokerage: Brokerage) -> BrokerageDetails:
    return BrokerageDetails(
        name=brokerage.name,
        license_number=brokerage.license_number,
        supervising_broker_name=brokerage.supervising_broker_name,
        supervising_broker_license_number=brokerage.supervising_broker_license_number,
        email_domains=list_email_domains(brokerage.id),
    )


def update_brokerage_details(admin: User, details: BrokerageDetailsInput) -> None:
    for field_name, value in asdict(details).items():
        setattr(admin.brokerage, field_name, value)
    record_audit_event(
        admin.brokerage_id,
        admin.id,
        "brokerage.updated",
        "Edited the firm’s name and licenses",
        **asdict(details),
    )
    emit_to_brokerage(admin.brokerage_id, "member:changed")


def update_features(actor: User, toggles: FeatureTogglesInput) -> None:
    current_features = asdict(actor.brokerage.features)
    for feature_name, is_enabled in asdict(toggles).items():
        if is_enabled not in (None, current_features[feature_name]):
            setattr(actor.brokerage, f"{feature_name}_enabled", is_enabled)
            summary = f"Turned {'on' if is_enabled else 'off'} {feature_name.replace('_', ' ')}"
            record_audit_event(actor.brokerage_id, actor.id, "brokerage.feature_toggled", summary)
    emit_to_brokerage(actor.brokerage_id, "member:changed")


def get_setup_progress(admin: User) -> SetupProgress:
    brokerage_id = admin.brokerage_id
    lacks_office_address, has_mls_connection, has_enabled_form, has_members = db.session.execute(
        select(
            exists().where(Office.brokerage_id == brokerage_id, Office.postal_address.is_(None)),
            exists().where(MlsConnection.brokerage_id == brokerage_id),
            exists().where(
                LibraryForm.brokerage_id == brokerage_id,
                LibraryForm.purpose == FormPurpose.PURCHASE_CONTRACT,
                LibraryForm.is_enabled,
            ),
            exists().where(User.brokerage_id == brokerage_id, User.id != admin.id),
        )
    ).one()
    return SetupProgress(
        has_office_addresses=not lacks_office_address,
        has_licenses=admin.brokerage.supervising_broker_license_number is not None,
        has_mls_connection=has_mls_connection,
        has_offer_form=has_enabled_form or find_approval(brokerage_id) is not None,
        has_members=has_members,
    )
