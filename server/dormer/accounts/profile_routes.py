from uuid import UUID

from flask import Response

from dormer.accounts import profile
from dormer.accounts.schemas import ProfilePatch, ProfilePatchSchema
from dormer.core.api import ApiBlueprint
from dormer.files.responses import send_thumbnail
from dormer.files.schemas import FileUpload, FileUploadSchema
from dormer.users.access import get_current_user, get_visible_user
from dormer.users.models import User
from dormer.users.schemas import CurrentUserSchema

blueprint = ApiBlueprint("profile", __name__)


@blueprint.patch("/me")
@blueprint.body(ProfilePatchSchema)
@blueprint.returns(CurrentUserSchema)
def update_profile(patch: ProfilePatch) -> User:
    user = get_current_user()
    profile.update_profile(user, patch)
    return user


@blueprint.put("/me/photo")
@blueprint.files(FileUploadSchema)
@blueprint.returns(CurrentUserSchema)
def replace_profile_photo(upload: FileUpload) -> User:
    user = get_current_user()
    profile.replace_photo(user, upload["file"][0].read())
    return user


@blueprint.delete("/me/photo")
@blueprint.returns(CurrentUserSchema)
def remove_profile_photo() -> User:
    user = get_current_user()
    profile.remove_photo(user)
    return user


@blueprint.get("/users/<uuid:user_id>/photo")
@blueprint.returns_file()
def get_member_photo(user_id: UUID) -> Response:
    return send_thumbnail(profile.get_photo(get_visible_user(get_current_user(), user_id)))
