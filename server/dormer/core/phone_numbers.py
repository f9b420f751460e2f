import phonenumbers


def normalize_phone_number(text: str) -> str | None:
    """Return `text` in E.164, reading it as a US number by default, or None if it is not one."""
    try:
        number = phonenumbers.parse(text, "US")
    except phonenumbers.NumberParseException:
        return None
    if phonenumbers.is_possible_number_with_reason(number) != phonenumbers.ValidationResult.IS_POSSIBLE:
        return None
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)


def format_phone_number(phone_e164: str) -> str:
    number = phonenumbers.parse(phone_e164)
    number_format = phonenumbers.PhoneNumberFormat
    return phonenumbers.format_number(
        number, number_format.NATIONAL if number.country_code == 1 else number_format.INTERNATIONAL
    )


def format_typed_phone(phone: str | None) -> str:
    """A number that cannot be parsed prints as it was typed."""
    phone_e164 = normalize_phone_number(phone or "")
    return format_phone_number(phone_e164) if phone_e164 else phone or ""
