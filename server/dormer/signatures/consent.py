# The disclosures of the ESIGN Act, 15 U.S.C. 7001(c): the paper alternative, withdrawal and copies.
CONSENT_STATEMENT = "I agree to sign this document electronically."
CONSENT_DETAILS = (
    "Your electronic signature is as binding as one in ink, and applies to this document only. "
    "You may sign on paper instead, or get a paper copy, by asking the agent. "
    "You may withdraw this consent at any time before you sign, by declining. "
    "To keep a copy, you need a device that opens PDF files."
)
