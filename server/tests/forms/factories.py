from dev.sample_forms import draw_purchase_contract
from dev.seed.forms import add_sample_form
from dormer.core.database import db
from dormer.forms.applicability import FormApplicability, FormPurpose
from dormer.forms.service import upload_form


def create_sample_form(
    member,
    sample=None,
    purpose=FormPurpose.PURCHASE_CONTRACT,
    title="Offer to Purchase",
    is_enabled=True,
    **conditions,
):
    """Return a mapped form of `member`'s brokerage, for Wisconsin unless `conditions` say otherwise."""
    form = add_sample_form(member, title, sample or draw_purchase_contract(), purpose)
    form.applicability = FormApplicability(**{"state_codes": ["WI"], **conditions})
    form.is_enabled = is_enabled
    db.session.commit()
    return form


def enable_real_forms(member, samples_directory, *file_stems):
    for file_stem in file_stems:
        form = upload_form(member, file_stem, (samples_directory / "forms" / f"{file_stem}.pdf").read_bytes())
        form.is_enabled = True
    db.session.commit()
