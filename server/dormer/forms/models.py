from typing import Any
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import ForeignKey, Index
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from dormer.core.database import TenantRecord
from dormer.files.models import StoredFile
from dormer.forms.applicability import FormApplicability, FormPurpose
from dormer.forms.assignments import FieldAssignment, build_field_map
from dormer.forms.editions import load_editions
from dormer.forms.evaluation import MappedForm
from dormer.forms.pdf_fields import FormLayout

_APPLICABILITY_ADAPTER = TypeAdapter(FormApplicability)
_ASSIGNMENTS_ADAPTER = TypeAdapter(list[FieldAssignment])
_LAYOUT_ADAPTER = TypeAdapter(FormLayout)


class LibraryForm(TenantRecord):
    __tablename__ = "library_forms"
    __table_args__ = (Index(None, "brokerage_id", "title", "id"),)

    title: Mapped[str]
    purpose: Mapped[FormPurpose]
    is_enabled: Mapped[bool] = mapped_column(default=False)
    applicability_json: Mapped[dict[str, Any]]
    # Names a ready map. Without one, the map is built from the assignments.
    edition_key: Mapped[str | None]
    assignments_json: Mapped[list[dict[str, Any]]] = mapped_column(JSONB, default=list)
    # The terms that, by the admin's account, the form's fixed wording states.
    printed_term_keys: Mapped[list[str]] = mapped_column(default=list)
    layout_json: Mapped[dict[str, Any]] = mapped_column(deferred=True)
    # The flattened copy.
    file_id: Mapped[UUID] = mapped_column(ForeignKey("stored_files.id"), index=True)
    # The current map filled with sample data. A change to the map clears it.
    preview_file_id: Mapped[UUID | None] = mapped_column(ForeignKey("stored_files.id"), index=True)

    file: Mapped[StoredFile] = relationship(foreign_keys=[file_id], lazy="joined", innerjoin=True)
    preview_file: Mapped[StoredFile | None] = relationship(foreign_keys=[preview_file_id], lazy="joined")

    @property
    def applicability(self) -> FormApplicability:
        return _APPLICABILITY_ADAPTER.validate_python(self.applicability_json)

    @applicability.setter
    def applicability(self, applicability: FormApplicability) -> None:
        self.applicability_json = _APPLICABILITY_ADAPTER.dump_python(applicability, mode="json")

    @property
    def assignments(self) -> list[FieldAssignment]:
        return _ASSIGNMENTS_ADAPTER.validate_python(self.assignments_json)

    @assignments.setter
    def assignments(self, assignments: list[FieldAssignment]) -> None:
        self.assignments_json = _ASSIGNMENTS_ADAPTER.dump_python(assignments, mode="json")

    @property
    def layout(self) -> FormLayout:
        return _LAYOUT_ADAPTER.validate_python(self.layout_json)

    @layout.setter
    def layout(self, layout: FormLayout) -> None:
        self.layout_json = _LAYOUT_ADAPTER.dump_python(layout, mode="json")

    @property
    def has_ready_map(self) -> bool:
        return self.edition_key is not None

    @property
    def mapped_form(self) -> MappedForm:
        field_map = (
            load_editions()[self.edition_key]
            if self.edition_key
            else build_field_map(self.id, self.purpose, self.assignments, self.printed_term_keys)
        )
        return MappedForm(
            title=self.title, purpose=self.purpose, applicability=self.applicability, field_map=field_map
        )


class OfficeFormAnswers(TenantRecord):
    """An office's default answers."""

    __tablename__ = "office_form_answers"

    office_id: Mapped[UUID] = mapped_column(ForeignKey("offices.id", ondelete="CASCADE"), unique=True)
    # By question key.
    answers: Mapped[dict[str, Any]]
