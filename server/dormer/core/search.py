from sqlalchemy import ColumnElement, SQLColumnExpression, and_, true


def match_search_terms(column: SQLColumnExpression[str], search_text: str) -> ColumnElement[bool]:
    """Match rows whose `column` contains every word of `search_text`, in any order and case."""
    return and_(true(), *(column.icontains(term, autoescape=True) for term in search_text.split()))
