"""Makes addresses comparable whatever their case, punctuation and abbreviations."""

import re
import unicodedata
from collections.abc import Mapping

# USPS Publication 28 abbreviations, and the local ones that address files use.
SUFFIX_ABBREVIATIONS = {
    "alley": ("aly", "al"),
    "avenue": ("ave", "av"),
    "boulevard": ("blvd", "bv"),
    "circle": ("cir", "cr"),
    "court": ("ct",),
    "cove": ("cv",),
    "crescent": ("cres", "cr"),
    "crossing": ("xing",),
    "curve": ("curv", "cv"),
    "drive": ("dr",),
    "expressway": ("expy",),
    "heights": ("hts",),
    "highway": ("hwy", "hy"),
    "lane": ("ln", "la"),
    "mews": ("mw",),
    "parkway": ("pkwy", "pky", "py"),
    "passage": ("psge", "pg"),
    "place": ("pl",),
    "plaza": ("plz", "pz"),
    "point": ("pt",),
    "quay": ("qy",),
    "ridge": ("rdg",),
    "road": ("rd",),
    "square": ("sq",),
    "street": ("st", "str"),
    "terrace": ("ter", "terr", "tr"),
    "trail": ("trl", "tr"),
    "turnpike": ("tpke",),
    "walk": ("wk",),
    "way": ("wy",),
}
DIRECTION_ABBREVIATIONS = {
    "north": ("n",),
    "south": ("s",),
    "east": ("e",),
    "west": ("w",),
    "northeast": ("ne",),
    "northwest": ("nw",),
    "southeast": ("se",),
    "southwest": ("sw",),
}
NAME_ABBREVIATIONS = {
    "saint": ("st",),
    "mount": ("mt",),
    "fort": ("ft",),
    "first": ("1st",),
    "second": ("2nd",),
    "third": ("3rd",),
    "fourth": ("4th",),
    "fifth": ("5th",),
    "sixth": ("6th",),
    "seventh": ("7th",),
    "eighth": ("8th",),
    "ninth": ("9th",),
    "tenth": ("10th",),
}


def _index_full_words(abbreviations_by_word: Mapping[str, tuple[str, ...]]) -> dict[str, list[str]]:
    full_words: dict[str, list[str]] = {}
    for word, abbreviations in abbreviations_by_word.items():
        for abbreviation in abbreviations:
            full_words.setdefault(abbreviation, []).append(word)
    return full_words


_SUFFIXES = _index_full_words(SUFFIX_ABBREVIATIONS)
_DIRECTIONS = _index_full_words(DIRECTION_ABBREVIATIONS)
_FULL_WORDS = _index_full_words(SUFFIX_ABBREVIATIONS | DIRECTION_ABBREVIATIONS | NAME_ABBREVIATIONS)


def split_words(text: str) -> list[str]:
    """Return lower-case ASCII words, without accents and apostrophes."""
    ascii_text = unicodedata.normalize("NFKD", text.replace("½", " 1/2")).encode("ascii", "ignore").decode()
    return re.findall(r"[a-z0-9]+", ascii_text.lower().replace("'", ""))


def parse_house_number(text: str) -> str | None:
    """Return the first run of digits in the first word: `202` for `202 1/2` and `202A`."""
    match = re.match(r"\s*[A-Za-z]?0*([0-9]+)", text)
    return match[1] if match else None


def build_search_text(address: str) -> str:
    """Return each word of `address` and the words that it abbreviates, each after a space."""
    return "".join(f" {spelling}" for word in split_words(address) for spelling in _list_spellings(word))


def build_search_patterns(typed_text: str) -> list[str]:
    """Return one regular expression for each typed word. A search text has to match all of them."""
    return [f" ({'|'.join(_list_spellings(word))})" for word in split_words(typed_text)]


def _list_spellings(word: str) -> list[str]:
    return [word, *_FULL_WORDS.get(word, [])]


def format_name(name: str) -> str:
    """Capitalize a name that is all upper or lower case: `O'NEILL` becomes `O'Neill`."""
    if not (name.isupper() or name.islower()):
        return name
    return re.sub(r"(?<=\d)[A-Z](?=[a-z])|(?<=\w\w')S\b", lambda match: match[0].lower(), name.title())


def format_street(street: str) -> str:
    """Return `S 28th Street` for `S 28TH ST`. An ambiguous suffix, such as `TR`, stays abbreviated."""
    words = [word.upper() if word.lower() in _DIRECTIONS else word for word in format_name(street).split()]
    suffix_index = len(words) - (2 if words[-1].lower() in _DIRECTIONS else 1)
    suffixes = _SUFFIXES.get(words[suffix_index].lower(), [])
    if suffix_index > 0 and len(suffixes) == 1:
        words[suffix_index] = suffixes[0].capitalize()
    return " ".join(words)
