from dormer.accounts.schemas import ProfilePatch
from dormer.core.database import db
from dormer.core.errors import InvalidFieldsError, require_found
from dormer.files.images import has_image_signature
from dormer.files.models import StoredFile
from dormer.files.service import delete_file_if_unreferenced, store_upload
from dormer.users.models import User


def update_profile(user: User, patch: ProfilePatch) -> None:
    for field_name, value in patch.items():
        setattr(user, field_name, value)
    user.specialties = list(dict.fromkeys(user.specialties))
    if user.emergency_contact_name and not user.emergency_contact_phone:
        raise InvalidFieldsError({"emergencyContactPhone": "Enter a number for your emergency contact."})
    if user.emergency_contact_phone and not user.emergency_contact_name:
        raise InvalidFieldsError({"emergencyContactName": "Enter who this number reaches."})


def get_photo(user: User) -> StoredFile:
    photo = db.session.get(StoredFile, user.photo_file_id) if user.photo_file_id else None
    return require_found(photo, f"photo of user_id={user.id}")


def replace_photo(user: User, content: bytes) -> None:
    if not has_image_signature(content):
        raise InvalidFieldsError({"file": "Choose a JPEG, PNG or HEIC photo."})
    photo = store_upload(user.brokerage_id, content)
    remove_photo(user)
    user.photo_file_id = photo.id


def remove_photo(user: User) -> None:
    if user.photo_file_id is not None:
        photo = get_photo(user)
        user.photo_file_id = None
        delete_file_if_unreferenced(photo)
