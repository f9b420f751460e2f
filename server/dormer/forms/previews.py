"""Fills a form with sample data, so that an admin can check its map."""

from dataclasses import replace

from dormer.files.signer_positions import SignerRole
from dormer.forms.evaluation import FieldText, MappedForm, evaluate_forms
from dormer.forms.expressions import OPTION_SEPARATOR
from dormer.forms.field_maps import SignerBinding
from dormer.forms.filling import fill_form
from dormer.forms.pdf_fields import FormLayout
from dormer.forms.questions import AnswerType, Question, get_options
from dormer.forms.value_catalog import get_value_definitions

SAMPLE_ANSWERS = {
    AnswerType.TEXT: "Sample answer",
    AnswerType.AMOUNT: "150000",
    AnswerType.PERCENT: "150",
    AnswerType.DAYS: "7",
    AnswerType.YEARS: "15",
    AnswerType.DATE: "2027-02-01",
}


def render_preview(form: MappedForm, flattened_content: bytes, layout: FormLayout) -> bytes:
    values = {name: definition.sample for name, definition in get_value_definitions(form.purpose).items()}
    answers = {
        question.key: _get_sample_answer(question)
        for question in form.field_map.questions
        if not question.default
    }
    content = evaluate_forms([form], values, answers, {}).contents[0]
    signer_texts = [
        FieldText([field_id], _describe_signer(binding), "Signer", [])
        for binding in form.field_map.signers
        for field_id in binding.fields.split()
    ]
    content = replace(content, texts=content.texts + signer_texts)
    return fill_form(form, flattened_content, layout, content, {}, "sample data").content


def _get_sample_answer(question: Question) -> str:
    options = list(get_options(question))
    if question.type == AnswerType.MULTIPLE_CHOICE:
        return OPTION_SEPARATOR.join(options)
    return options[0] if options else SAMPLE_ANSWERS[question.type]


def _describe_signer(binding: SignerBinding) -> str:
    signer = f"Buyer {binding.index + 1}" if binding.role == SignerRole.BUYER else "Agent"
    initials = f"B{binding.index + 1}" if binding.role == SignerRole.BUYER else "A"
    return {"signature": f"[{signer} signs here]", "initials": f"[{initials}]", "date": "[Date]"}[
        binding.kind
    ]
