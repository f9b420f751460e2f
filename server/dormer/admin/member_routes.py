from uuid import UUID

from dormer.accounts.factors import get_security_factors
from dormer.admin import invitations, member_import, members, reassignment
from dormer.admin.member_schemas import (
    DeactivationInput,
    Invitation,
    InvitationBatchInput,
    InvitationBatchResult,
    ManagedMemberQuery,
    ManagedMemberSchema,
    MemberAccountSummary,
    MemberImportPreview,
    MemberPatch,
    MemberPatchSchema,
    ReassignmentInput,
)
from dormer.auth.fresh_sign_in import require_fresh_sign_in
from dormer.core.api import ApiBlueprint
from dormer.core.pagination import Page
from dormer.files.schemas import FileUpload, FileUploadSchema
from dormer.users.access import STAFF_ROLES, get_current_user, get_visible_user, require_role
from dormer.users.models import Role, User

blueprint = ApiBlueprint("admin_members", __name__, url_prefix="/admin")


@blueprint.get("/members")
@require_role(*STAFF_ROLES)
@blueprint.query(ManagedMemberQuery)
@blueprint.returns_page(ManagedMemberSchema)
def list_managed_members(query: ManagedMemberQuery) -> Page[User]:
    return members.list_members(get_current_user(), query)


@blueprint.post("/members")
@require_role(*STAFF_ROLES)
@blueprint.body(Invitation)
@blueprint.returns(ManagedMemberSchema, 201)
def invite_member(invitation: Invitation) -> User:
    return invitations.invite_member(invitations.load_invitation_context(get_current_user()), invitation)


@blueprint.post("/member-imports/preview")
@require_role(*STAFF_ROLES)
@blueprint.files(FileUploadSchema)
@blueprint.returns(MemberImportPreview)
def preview_member_import(upload: FileUpload) -> MemberImportPreview:
    return member_import.preview_member_import(get_current_user(), upload["file"][0].read())


@blueprint.post("/member-imports")
@require_role(*STAFF_ROLES)
@blueprint.body(InvitationBatchInput)
@blueprint.returns(InvitationBatchResult)
def invite_members(batch: InvitationBatchInput) -> InvitationBatchResult:
    return InvitationBatchResult(invitations.invite_members(get_current_user(), batch.invitations))


@blueprint.get("/members/<uuid:user_id>")
@require_role(*STAFF_ROLES)
@blueprint.returns(ManagedMemberSchema)
def get_managed_member(user_id: UUID) -> User:
    return get_visible_user(get_current_user(), user_id)


@blueprint.get("/members/<uuid:user_id>/account")
@require_role(Role.ADMIN)
@blueprint.returns(MemberAccountSummary)
def get_member_account_summary(user_id: UUID) -> MemberAccountSummary:
    user = get_visible_user(get_current_user(), user_id)
    return MemberAccountSummary(get_security_factors(user), reassignment.count_open_work(user))


@blueprint.patch("/members/<uuid:user_id>")
@require_role(Role.ADMIN)
@blueprint.body(MemberPatchSchema)
@blueprint.returns(ManagedMemberSchema)
def update_member(patch: MemberPatch, user_id: UUID) -> User:
    admin = get_current_user()
    user = get_visible_user(admin, user_id)
    members.update_member(admin, user, patch)
    return user


@blueprint.post("/members/<uuid:user_id>/invitation")
@require_role(*STAFF_ROLES)
@blueprint.returns_nothing()
def resend_invitation(user_id: UUID) -> None:
    inviter = get_current_user()
    invitations.resend_invitation(inviter, get_visible_user(inviter, user_id))


@blueprint.post("/members/<uuid:user_id>/sign-in-reset")
@require_role(Role.ADMIN)
@blueprint.returns_nothing()
def reset_member_sign_in(user_id: UUID) -> None:
    admin = get_current_user()
    user = get_visible_user(admin, user_id)
    require_fresh_sign_in()
    members.reset_sign_in(admin, user)


@blueprint.post("/members/<uuid:user_id>/deactivation")
@require_role(Role.ADMIN)
@blueprint.body(DeactivationInput)
@blueprint.returns_nothing()
def deactivate_member(deactivation: DeactivationInput, user_id: UUID) -> None:
    admin = get_current_user()
    user = get_visible_user(admin, user_id)
    members.deactivate_member(admin, user)
    if deactivation.successor_id is not None:
        reassignment.reassign_open_work(admin, user, get_visible_user(admin, deactivation.successor_id))


@blueprint.delete("/members/<uuid:user_id>/deactivation")
@require_role(Role.ADMIN)
@blueprint.returns_nothing()
def reactivate_member(user_id: UUID) -> None:
    admin = get_current_user()
    members.reactivate_member(admin, get_visible_user(admin, user_id))


@blueprint.post("/members/<uuid:user_id>/reassignment")
@require_role(Role.ADMIN)
@blueprint.body(ReassignmentInput)
@blueprint.returns_nothing()
def reassign_member_work(reassignment_input: ReassignmentInput, user_id: UUID) -> None:
    admin = get_current_user()
    user = get_visible_user(admin, user_id)
    reassignment.reassign_open_work(admin, user, get_visible_user(admin, reassignment_input.successor_id))
