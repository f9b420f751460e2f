from dormer.buyer_agreements.state_forms import AgreementQuestionsInput, load_unsaved_agreement_forms
from dormer.core.api import ApiBlueprint
from dormer.forms.schemas import FormQuestionnaire, describe_form_set
from dormer.users.access import get_current_user

blueprint = ApiBlueprint("buyer_agreement_forms", __name__)


@blueprint.post("/buyer-agreements/form-questions")
@blueprint.body(AgreementQuestionsInput)
@blueprint.returns(FormQuestionnaire)
def list_buyer_agreement_form_questions(questions_input: AgreementQuestionsInput) -> FormQuestionnaire:
    return describe_form_set(load_unsaved_agreement_forms(get_current_user(), questions_input))
