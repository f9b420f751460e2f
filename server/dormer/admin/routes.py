from uuid import UUID

from dormer.admin import audit_log, brokerage_settings, integration_reports, offices
from dormer.admin.schemas import (
    AuditEntry,
    AuditEntryQuery,
    BrokerageDetails,
    BrokerageDetailsInput,
    FeatureTogglesInput,
    IntegrationReportList,
    OfficeInput,
    SetupProgress,
)
from dormer.brokerages.models import Features, Office
from dormer.brokerages.schemas import OfficeSchema
from dormer.core.api import ApiBlueprint
from dormer.core.pagination import Page
from dormer.users.access import STAFF_ROLES, get_current_user, get_visible_office, require_role
from dormer.users.models import Role

blueprint = ApiBlueprint("admin", __name__, url_prefix="/admin")


@blueprint.post("/offices")
@require_role(*STAFF_ROLES)
@blueprint.body(OfficeInput)
@blueprint.returns(OfficeSchema, 201)
def create_office(office_input: OfficeInput) -> Office:
    return offices.create_office(get_current_user(), office_input)


@blueprint.put("/offices/<uuid:office_id>")
@require_role(*STAFF_ROLES)
@blueprint.body(OfficeInput)
@blueprint.returns(OfficeSchema)
def update_office(office_input: OfficeInput, office_id: UUID) -> Office:
    actor = get_current_user()
    office = get_visible_office(actor, office_id)
    offices.update_office(actor, office, office_input)
    return office


@blueprint.patch("/features")
@require_role(*STAFF_ROLES)
@blueprint.body(FeatureTogglesInput)
@blueprint.returns(Features)
def update_features(toggles: FeatureTogglesInput) -> Features:
    actor = get_current_user()
    brokerage_settings.update_features(actor, toggles)
    return actor.brokerage.features


@blueprint.get("/brokerage")
@require_role(*STAFF_ROLES)
@blueprint.returns(BrokerageDetails)
def get_brokerage_details() -> BrokerageDetails:
    return brokerage_settings.get_brokerage_details(get_current_user().brokerage)


@blueprint.put("/brokerage")
@require_role(Role.ADMIN)
@blueprint.body(BrokerageDetailsInput)
@blueprint.returns(BrokerageDetails)
def update_brokerage_details(details: BrokerageDetailsInput) -> BrokerageDetails:
    admin = get_current_user()
    brokerage_settings.update_brokerage_details(admin, details)
    return brokerage_settings.get_brokerage_details(admin.brokerage)


@blueprint.get("/setup")
@require_role(Role.ADMIN)
@blueprint.returns(SetupProgress)
def get_setup_progress() -> SetupProgress:
    return brokerage_settings.get_setup_progress(get_current_user())


@blueprint.get("/integrations")
@require_role(Role.ADMIN)
@blueprint.returns(IntegrationReportList)
def list_integration_reports() -> IntegrationReportList:
    return IntegrationReportList(integration_reports.list_integration_reports(get_current_user().brokerage))


@blueprint.get("/audit-log")
@require_role(Role.ADMIN)
@blueprint.query(AuditEntryQuery)
@blueprint.returns_page(AuditEntry)
def list_audit_entries(query: AuditEntryQuery) -> Page[AuditEntry]:
    return audit_log.list_audit_entries(get_current_user().brokerage_id, query)
