from enum import StrEnum


class VendorTrade(StrEnum):
    INSPECTION = "inspection"
    LENDING = "lending"
    TITLE = "title"
    INSURANCE = "insurance"
    LEGAL = "legal"
    PHOTOGRAPHY = "photography"
    STAGING = "staging"
    MOVING = "moving"
    CLEANING = "cleaning"
    REPAIRS = "repairs"
    PLUMBING = "plumbing"
    ELECTRICAL = "electrical"
    HVAC = "hvac"
    ROOFING = "roofing"
    LANDSCAPING = "landscaping"
    OTHER = "other"


def get_category_label(category: VendorTrade) -> str:
    return "Heating and cooling" if category == VendorTrade.HVAC else category.capitalize()
