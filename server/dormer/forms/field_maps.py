"""What goes into each field of one form. `expressions` defines the conditions and templates."""

from dataclasses import dataclass, field

from dormer.deadlines.models import DeadlineType
from dormer.files.signer_positions import PositionKind, SignerRole
from dormer.forms.questions import Question


@dataclass(frozen=True, kw_only=True)
class TextBinding:
    # Field IDs separated by spaces. The text flows through them in order.
    fields: str
    text: str
    when: list[str] = field(default_factory=list)
    # Printed when `when` fails or a value of `text` is empty.
    otherwise: str = ""


@dataclass(frozen=True, kw_only=True)
class SignerBinding:
    # Field IDs separated by spaces. Each is a position of its own.
    fields: str
    role: SignerRole
    index: int
    kind: PositionKind


@dataclass(frozen=True, kw_only=True)
class MapCheck:
    """A combination of values that the form's printed text contradicts."""

    # The value name or question key to correct.
    subject: str
    when: list[str]
    # A template.
    message: str
    is_blocking: bool = True


@dataclass(frozen=True, kw_only=True)
class MapDeadline:
    """A deadline that the form's questions add to the contract's timeline."""

    title: str
    type: DeadlineType = DeadlineType.OTHER
    # A template for the days after acceptance.
    day_count: str
    when: list[str] = field(default_factory=list)


@dataclass(frozen=True, kw_only=True)
class CountingQuestions:
    """Keys of the questions that choose how the form counts days."""

    rolls_forward: str
    end_time: str


@dataclass(frozen=True, kw_only=True)
class FieldMap:
    texts: list[TextBinding] = field(default_factory=list)
    # The conditions under which each field is checked, by field ID.
    checkboxes: dict[str, list[str]] = field(default_factory=dict)
    signers: list[SignerBinding] = field(default_factory=list)
    questions: list[Question] = field(default_factory=list)
    # The conditions under which the printed text or a checkbox states a term, by term key.
    stated_terms: dict[str, list[str]] = field(default_factory=dict)
    # The form that states a term that this one cannot, by term key.
    missing_forms: dict[str, str] = field(default_factory=dict)
    # Replaces the general advice that ends the message about a missing form, by term key.
    remedies: dict[str, str] = field(default_factory=dict)
    checks: list[MapCheck] = field(default_factory=list)
    deadlines: list[MapDeadline] = field(default_factory=list)
    counting: CountingQuestions | None = None


def list_mapped_field_ids(field_map: FieldMap) -> set[str]:
    field_lists = [binding.fields for binding in field_map.texts]
    field_lists += [binding.fields for binding in field_map.signers]
    return {field_id for field_list in field_lists for field_id in field_list.split()} | {
        *field_map.checkboxes
    }
