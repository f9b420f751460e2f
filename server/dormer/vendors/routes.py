from uuid import UUID

from dormer.core.api import ApiBlueprint
from dormer.core.pagination import Page, PageQuery
from dormer.users.access import STAFF_ROLES, get_current_user, require_feature, require_role
from dormer.vendors import reviews, service
from dormer.vendors.access import get_editable_vendor, get_visible_vendor
from dormer.vendors.models import Vendor, VendorReview
from dormer.vendors.schemas import (
    VendorDetail,
    VendorDetailSchema,
    VendorInput,
    VendorQuery,
    VendorReviewInput,
    VendorReviewSchema,
    VendorSchema,
    VendorTradeCount,
    VendorVisibilityInput,
)

blueprint = ApiBlueprint("vendors", __name__)


@blueprint.get("/vendors")
@blueprint.query(VendorQuery)
@blueprint.returns_page(VendorSchema)
def list_vendors(query: VendorQuery) -> Page[Vendor]:
    return service.list_vendors(get_current_user(), query)


@blueprint.get("/vendors/categories")
@blueprint.returns_page(VendorTradeCount)
def list_vendor_categories() -> Page[VendorTradeCount]:
    """Return every category, including empty ones, as one page."""
    return Page(service.count_vendors_by_category(get_current_user()), next_cursor=None)


@blueprint.post("/vendors/duplicate-checks")
@blueprint.body(VendorInput)
@blueprint.returns_page(VendorSchema)
def find_duplicate_vendors(vendor_input: VendorInput) -> Page[Vendor]:
    """Return the vendors with a similar name, or the same phone or email. Nothing is saved."""
    return Page(service.list_likely_duplicates(get_current_user(), vendor_input), next_cursor=None)


@blueprint.post("/vendors")
@blueprint.body(VendorInput)
@blueprint.returns(VendorSchema, 201)
def create_vendor(vendor_input: VendorInput) -> Vendor:
    user = get_current_user()
    require_feature(user.brokerage.vendors_enabled, "vendors")
    return service.create_vendor(user, vendor_input)


@blueprint.get("/vendors/<uuid:vendor_id>")
@blueprint.returns(VendorDetailSchema)
def get_vendor(vendor_id: UUID) -> VendorDetail:
    user = get_current_user()
    return service.get_vendor_detail(user, get_visible_vendor(user, vendor_id))


@blueprint.put("/vendors/<uuid:vendor_id>")
@blueprint.body(VendorInput)
@blueprint.returns(VendorSchema)
def update_vendor(vendor_input: VendorInput, vendor_id: UUID) -> Vendor:
    return service.update_vendor(get_editable_vendor(get_current_user(), vendor_id), vendor_input)


@blueprint.put("/vendors/<uuid:vendor_id>/visibility")
@require_role(*STAFF_ROLES)
@blueprint.body(VendorVisibilityInput)
@blueprint.returns_nothing()
def set_vendor_visibility(visibility_input: VendorVisibilityInput, vendor_id: UUID) -> None:
    user = get_current_user()
    service.set_vendor_hidden(user, get_visible_vendor(user, vendor_id), visibility_input.hidden)


@blueprint.get("/vendors/<uuid:vendor_id>/reviews")
@blueprint.query(PageQuery)
@blueprint.returns_page(VendorReviewSchema)
def list_vendor_reviews(query: PageQuery, vendor_id: UUID) -> Page[VendorReview]:
    return reviews.list_reviews(get_visible_vendor(get_current_user(), vendor_id), query.cursor)


@blueprint.put("/vendors/<uuid:vendor_id>/review")
@blueprint.body(VendorReviewInput)
@blueprint.returns_nothing()
def save_vendor_review(review_input: VendorReviewInput, vendor_id: UUID) -> None:
    """Create the caller's review, or replace it."""
    user = get_current_user()
    reviews.save_review(user, get_visible_vendor(user, vendor_id), review_input)


@blueprint.delete("/vendors/<uuid:vendor_id>/review")
@blueprint.returns_nothing()
def delete_vendor_review(vendor_id: UUID) -> None:
    user = get_current_user()
    reviews.delete_review(user, get_visible_vendor(user, vendor_id))
