"""The conditions and text templates of a field map, evaluated on named values.

A condition is `name` (not empty), `name=a|b` (one of these options) or `name>other` (a larger day count),
negated by a leading `!`. A template has `{name}` placeholders, and `{name+other}` adds day counts.
"""

import re
from collections.abc import Iterable, Mapping

NamedValues = Mapping[str, str]

# Joins the selected options of a multiple-choice answer.
OPTION_SEPARATOR = ","
PLACEHOLDER_PATTERN = re.compile(r"\{([\w+]+)\}")


def evaluate_conditions(conditions: Iterable[str], values: NamedValues) -> bool:
    return all(_evaluate_condition(condition, values) for condition in conditions)


def _evaluate_condition(condition: str, values: NamedValues) -> bool:
    if condition.startswith("!"):
        return not _evaluate_condition(condition[1:], values)
    if "=" in condition:
        name, options = condition.split("=")
        return not set(options.split("|")).isdisjoint(values.get(name, "").split(OPTION_SEPARATOR))
    if ">" in condition:
        left_count, right_count = (int(values.get(name) or 0) for name in condition.split(">"))
        return left_count > right_count
    return bool(values.get(condition))


def list_template_names(template: str) -> list[str]:
    return [name for placeholder in PLACEHOLDER_PATTERN.findall(template) for name in placeholder.split("+")]


def render_template(template: str, values: NamedValues) -> str:
    """Return the filled `template`, or an empty string if any of its values is empty."""
    if not all(values.get(name) for name in list_template_names(template)):
        return ""

    def render_placeholder(match: re.Match[str]) -> str:
        operands = [values[name] for name in match[1].split("+")]
        return operands[0] if len(operands) == 1 else str(sum(map(int, operands)))

    return PLACEHOLDER_PATTERN.sub(render_placeholder, template)
