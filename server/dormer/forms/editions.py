"""The ready field maps in `maps/`, and the recognition of the edition that each belongs to."""

import tomllib
from dataclasses import dataclass, field
from functools import cache
from pathlib import Path

from pydantic import ConfigDict, TypeAdapter, with_config

from dormer.forms.applicability import FormApplicability, FormPurpose
from dormer.forms.field_maps import FieldMap, list_mapped_field_ids
from dormer.forms.pdf_fields import PreparedForm

MAP_DIRECTORY = Path(__file__).parent / "maps"


@with_config(ConfigDict(extra="forbid"))
@dataclass(frozen=True, kw_only=True)
class Edition(FieldMap):
    title: str
    purpose: FormPurpose
    applicability: FormApplicability
    page_count: int
    # Text of the first page that names this edition.
    markers: list[str]
    # Text of the first page that names an edition that this one replaced.
    superseded_markers: list[str] = field(default_factory=list)


@cache
def load_editions() -> dict[str, Edition]:
    """Return the editions by key, which is the name of the map's file."""
    adapter = TypeAdapter(Edition)
    return {
        path.stem: adapter.validate_python(tomllib.loads(path.read_text(encoding="utf-8")))
        for path in sorted(MAP_DIRECTORY.glob("*.toml"))
    }


def recognize_edition(form: PreparedForm) -> str | None:
    """Return the key of the edition whose name, page count and field positions all match `form`."""
    field_ids = {form_field.id for form_field in form.layout.form_fields}
    for key, edition in load_editions().items():
        if (
            all(marker in form.first_page_text for marker in edition.markers)
            and len(form.layout.page_sizes) == edition.page_count
            and list_mapped_field_ids(edition) <= field_ids
        ):
            return key
    return None


def find_superseding_edition(form: PreparedForm) -> str | None:
    """Return the key of the edition that replaced `form`."""
    for key, edition in load_editions().items():
        # The current edition also names the one that it replaces.
        is_current = all(marker in form.first_page_text for marker in edition.markers)
        if not is_current and any(marker in form.first_page_text for marker in edition.superseded_markers):
            return key
    return None
