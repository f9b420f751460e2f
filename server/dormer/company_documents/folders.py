"""The folder tree. A subfolder can narrow its parent's access and never widen it."""

from collections.abc import Sequence
from uuid import UUID, uuid4

from sqlalchemy import exists, or_, select

from dormer.brokerages.models import Brokerage
from dormer.company_documents.access import get_visible_folder, match_visible_folders
from dormer.company_documents.models import CompanyDocument, Folder
from dormer.company_documents.schemas import FolderInput
from dormer.core.audit import record_audit_event
from dormer.core.database import db
from dormer.core.errors import ConflictError, InvalidFieldsError
from dormer.users.models import Role, User

MAX_FOLDER_COUNT = 500


def list_folders(user: User) -> Sequence[Folder]:
    return db.session.scalars(select(Folder).where(match_visible_folders(user)).order_by(Folder.name)).all()


def create_folder(user: User, folder_input: FolderInput) -> Folder:
    folders = _lock_tree(user.brokerage_id)
    if len(folders) >= MAX_FOLDER_COUNT:
        raise ConflictError("too_many_folders", f"a brokerage has at most {MAX_FOLDER_COUNT} folders")
    folder = Folder(id=uuid4(), brokerage_id=user.brokerage_id)
    _apply_input(user, folder, folder_input, folders | {folder.id: folder})
    db.session.add(folder)
    _record_change(user, "folder.created", f"Created the folder “{folder.name}”", folder)
    return folder


def update_folder(user: User, folder: Folder, folder_input: FolderInput) -> Folder:
    _apply_input(user, folder, folder_input, _lock_tree(user.brokerage_id))
    _record_change(user, "folder.updated", f"Changed the folder “{folder.name}”", folder)
    return folder


def delete_folder(user: User, folder: Folder) -> None:
    """Only an empty folder can go, since it may hold subfolders that `user` cannot see."""
    _lock_tree(user.brokerage_id)
    has_content = or_(
        exists().where(Folder.parent_id == folder.id), exists().where(CompanyDocument.folder_id == folder.id)
    )
    if db.session.scalar(select(has_content)):
        raise ConflictError("folder_not_empty", f"folder_id={folder.id} has documents or subfolders")
    db.session.delete(folder)
    _record_change(user, "folder.deleted", f"Deleted the folder “{folder.name}”", folder)


def _lock_tree(brokerage_id: UUID) -> dict[UUID, Folder]:
    """Run changes one at a time, so that two moves cannot form a cycle or leave stale roles."""
    db.session.execute(select(Brokerage.id).filter_by(id=brokerage_id).with_for_update(key_share=True))
    statement = select(Folder).filter_by(brokerage_id=brokerage_id).execution_options(populate_existing=True)
    return {folder.id: folder for folder in db.session.scalars(statement)}


def _list_lineage(folder: Folder | None, folders: dict[UUID, Folder]) -> list[Folder]:
    """Return `folder` and its ancestors."""
    lineage = []
    while folder is not None:
        lineage.append(folder)
        folder = folders[folder.parent_id] if folder.parent_id else None
    return lineage


def _apply_input(user: User, folder: Folder, folder_input: FolderInput, folders: dict[UUID, Folder]) -> None:
    parent = get_visible_folder(user, folder_input.parent_id) if folder_input.parent_id else None
    if folder in _list_lineage(parent, folders):
        raise InvalidFieldsError({"parentId": "A folder can’t go inside itself."})
    roles = folder_input.allowed_roles
    folder.name, folder.parent_id = folder_input.name, folder_input.parent_id
    folder.allowed_roles = (
        None if roles is None else [role.value for role in Role if role in (*roles, Role.ADMIN)]
    )
    for other in folders.values():
        role_lists = [
            member.allowed_roles for member in _list_lineage(other, folders) if member.allowed_roles
        ]
        other.effective_roles = [
            role.value for role in Role if all(role in allowed for allowed in role_lists)
        ]


def _record_change(user: User, action: str, summary: str, folder: Folder) -> None:
    record_audit_event(user.brokerage_id, user.id, action, summary, roles=",".join(folder.effective_roles))
