"""Address suggestions from the caller's transactions, followed by the imported addresses."""

import re

from sqlalchemy import select

from dormer.addresses.service import MAX_SUGGESTION_COUNT, AddressSuggestion, suggest_addresses
from dormer.addresses.spelling import build_search_patterns, build_search_text, split_words
from dormer.core.database import db
from dormer.transactions.access import match_visible_transactions
from dormer.transactions.models import Transaction
from dormer.users.models import User

MAX_CANDIDATE_COUNT = 100


def list_address_suggestions(user: User, typed_text: str) -> list[AddressSuggestion]:
    suggestions_by_key: dict[tuple[str | None, ...], AddressSuggestion] = {}
    for suggestion in [
        *_suggest_transaction_addresses(user, typed_text),
        *suggest_addresses(typed_text, user.office.state_code),
    ]:
        key = (suggestion.state_code, *split_words(f"{suggestion.address} {suggestion.city or ''}"))
        suggestions_by_key.setdefault(key, suggestion)
    return list(suggestions_by_key.values())[:MAX_SUGGESTION_COUNT]


def _suggest_transaction_addresses(user: User, typed_text: str) -> list[AddressSuggestion]:
    words = split_words(typed_text)
    if not words:
        return []
    statement = (
        select(Transaction.address, Transaction.city, Transaction.state_code, Transaction.postal_code)
        .where(match_visible_transactions(user), Transaction.address.icontains(words[0]))
        .order_by(Transaction.created_at.desc())
        .limit(MAX_CANDIDATE_COUNT)
    )
    patterns = build_search_patterns(typed_text)
    suggestions = []
    for address, city, state_code, postal_code in db.session.execute(statement):
        search_text = build_search_text(" ".join(filter(None, [address, city, state_code, postal_code])))
        if all(re.search(pattern, search_text) for pattern in patterns):
            suggestions.append(
                AddressSuggestion(address=address, city=city, state_code=state_code, postal_code=postal_code)
            )
    return suggestions
