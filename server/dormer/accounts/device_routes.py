from uuid import UUID

from dormer.accounts.access import get_own_login_session, select_own_login_sessions
from dormer.accounts.schemas import SignedInDevice
from dormer.auth.authentication import get_current_login_session
from dormer.auth.models import LoginSession
from dormer.auth.sessions import revoke_login_session, revoke_login_sessions
from dormer.core.api import ApiBlueprint
from dormer.core.audit import record_audit_event
from dormer.core.pagination import Page, PageQuery, paginate
from dormer.users.access import get_current_user

blueprint = ApiBlueprint("devices", __name__, url_prefix="/me/devices")


@blueprint.get("")
@blueprint.query(PageQuery)
@blueprint.returns_page(SignedInDevice)
def list_devices(query: PageQuery) -> Page[SignedInDevice]:
    statement = select_own_login_sessions(get_current_user())
    page = paginate(statement, [LoginSession.created_at, LoginSession.id], query.cursor, descending=True)
    return Page([_describe_device(login_session) for login_session in page.items], page.next_cursor)


@blueprint.delete("")
@blueprint.returns_nothing()
def sign_out_other_devices() -> None:
    user = get_current_user()
    revoke_login_sessions(LoginSession.user_id == user.id, LoginSession.id != get_current_login_session().id)
    record_audit_event(user.brokerage_id, user.id, "auth.devices_signed_out", "Signed out all other devices")


@blueprint.delete("/<uuid:login_session_id>")
@blueprint.returns_nothing()
def sign_out_device(login_session_id: UUID) -> None:
    user = get_current_user()
    revoke_login_session(get_own_login_session(user, login_session_id))
    record_audit_event(user.brokerage_id, user.id, "auth.device_signed_out", "Signed out another device")


def _describe_device(login_session: LoginSession) -> SignedInDevice:
    return SignedInDevice(
        id=login_session.id,
        device_name=login_session.device_name,
        sign_in_method=login_session.sign_in_method,
        signed_in_at=login_session.created_at,
        last_active_at=login_session.last_refreshed_at,
        is_current=login_session.id == get_current_login_session().id,
    )
