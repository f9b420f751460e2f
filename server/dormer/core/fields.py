"""Validated value types for request dataclasses. Their error messages are shown to users."""

from collections.abc import Mapping
from datetime import date, datetime
from typing import Annotated, Any

from holidays.countries.united_states import UnitedStates
from marshmallow import ValidationError, fields, validate

from dormer.core.phone_numbers import normalize_phone_number

MAX_AMOUNT_CENTS = 1_000_000_000 * 100
YEAR_RANGE = range(1900, 2200)
STATE_CODES = frozenset(UnitedStates.subdivisions)


class TextField(fields.String):
    """Trimmed text of bounded length. A bare `str` in a request dataclass is one of these."""

    max_length = 500

    def __init__(self, **options: Any) -> None:
        super().__init__(**options)
        self.validators.append(validate.Length(max=self.max_length, error="Use at most {max} characters."))

    def _deserialize(
        self, value: Any, attr: str | None, data: Mapping[str, Any] | None, **kwargs: Any
    ) -> str:
        text = super()._deserialize(value, attr, data, **kwargs).strip()
        # PostgreSQL stores neither NUL nor unpaired surrogates.
        if any(character == "\0" or "\ud800" <= character <= "\udfff" for character in text):
            raise ValidationError("Remove the unsupported characters.")
        return self.normalize_text(text)

    def normalize_text(self, text: str) -> str:
        return text


class LongTextField(TextField):
    max_length = 10_000


class NameField(TextField):
    """One line that is not blank."""

    max_length = 200

    def normalize_text(self, text: str) -> str:
        if not text:
            raise ValidationError("This can’t be blank.")
        return " ".join(text.split())


class EmailField(TextField):
    max_length = 254

    def normalize_text(self, text: str) -> str:
        return validate.Email(error="Enter an email address, like name@example.com.")(text.lower())


class PhoneField(TextField):
    def normalize_text(self, text: str) -> str:
        phone_e164 = normalize_phone_number(text)
        if phone_e164 is None:
            raise ValidationError("Enter a 10-digit number")
        return phone_e164


class WebAddressField(TextField):
    """A link for people to open. One typed without a scheme gets HTTPS."""

    max_length = 2000

    def normalize_text(self, text: str) -> str:
        validate_url = validate.URL(schemes={"http", "https"}, error="Enter a web address, like example.com.")
        return validate_url(text if "://" in text else f"https://{text}")


class StateCodeField(TextField):
    def normalize_text(self, text: str) -> str:
        if text.upper() not in STATE_CODES:
            raise ValidationError("Enter a two-letter state, like MN.")
        return text.upper()


class SecretField(fields.String):
    def __init__(self, **options: Any) -> None:
        super().__init__(**options)
        self.validators.append(validate.Length(1, 4096))


class CentsField(fields.Integer):
    def __init__(self, **options: Any) -> None:
        super().__init__(strict=True, **options)
        self.validators.append(
            validate.Range(0, MAX_AMOUNT_CENTS, error="Enter an amount between $0 and $1 billion.")
        )


def _validate_year(value: date | datetime) -> None:
    if value.year not in YEAR_RANGE:
        raise ValidationError("Check the year.")


class DateField(fields.Date):
    def __init__(self, **options: Any) -> None:
        super().__init__(**options)
        self.validators.append(_validate_year)


class InstantField(fields.AwareDateTime):
    def __init__(self, **options: Any) -> None:
        super().__init__(**options)
        self.validators.append(_validate_year)


LongText = Annotated[str, LongTextField]
Name = Annotated[str, NameField]
Email = Annotated[str, EmailField]
Phone = Annotated[str, PhoneField]
WebAddress = Annotated[str, WebAddressField]
StateCode = Annotated[str, StateCodeField]
Cents = Annotated[int, CentsField]
# Kept exactly as sent: passwords, tokens and credentials.
Secret = Annotated[str, SecretField]
