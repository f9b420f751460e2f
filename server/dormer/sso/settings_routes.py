from dormer.auth.authentication import get_current_login_session
from dormer.auth.fresh_sign_in import require_fresh_sign_in
from dormer.core.api import ApiBlueprint
from dormer.sso import connections, flows
from dormer.sso.connections import SsoSettings
from dormer.sso.schemas import (
    SsoConnectionInput,
    SsoEnforcementInput,
    SsoFlowInput,
    SsoRedirect,
    SsoSettingsSchema,
)
from dormer.users.access import get_current_user, require_role
from dormer.users.models import Role

blueprint = ApiBlueprint("sso_settings", __name__, url_prefix="/admin/sso")


@blueprint.get("")
@require_role(Role.ADMIN)
@blueprint.returns(SsoSettingsSchema)
def get_sso_settings() -> SsoSettings:
    return connections.get_sso_settings(get_current_user().brokerage)


@blueprint.put("/connection")
@require_role(Role.ADMIN)
@blueprint.body(SsoConnectionInput)
@blueprint.returns(SsoSettingsSchema)
def save_sso_connection(connection_input: SsoConnectionInput) -> SsoSettings:
    require_fresh_sign_in()
    admin = get_current_user()
    connections.save_connection(admin, connection_input)
    return connections.get_sso_settings(admin.brokerage)


@blueprint.delete("/connection")
@require_role(Role.ADMIN)
@blueprint.returns(SsoSettingsSchema)
def remove_sso_connection() -> SsoSettings:
    admin = get_current_user()
    connections.remove_connection(admin)
    return connections.get_sso_settings(admin.brokerage)


@blueprint.post("/test")
@require_role(Role.ADMIN)
@blueprint.body(SsoFlowInput)
@blueprint.returns(SsoRedirect)
def start_sso_test(flow_input: SsoFlowInput) -> SsoRedirect:
    return flows.start_test(get_current_user(), flow_input)


@blueprint.put("/enforcement")
@require_role(Role.ADMIN)
@blueprint.body(SsoEnforcementInput)
@blueprint.returns(SsoSettingsSchema)
def set_sso_enforcement(enforcement_input: SsoEnforcementInput) -> SsoSettings:
    require_fresh_sign_in()
    admin = get_current_user()
    if enforcement_input.is_enforced:
        connections.enforce_sso(get_current_login_session())
    else:
        connections.lift_sso_enforcement(admin.brokerage, admin.id)
    return connections.get_sso_settings(admin.brokerage)
