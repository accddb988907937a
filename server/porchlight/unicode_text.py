"""Removes the differences that keyboards and pasting introduce between equivalent texts."""

import re
import unicodedata

# Characters that draw nothing and are not in the format category (Cf): the grapheme joiner, the Hangul
# fillers, the Khmer inherent vowels, the variation selectors and the blank Braille pattern.
_BLANK_CHARACTER = re.compile(
    "[\u034f\u115f\u1160\u3164\uffa0\u17b4\u17b5\u180b-\u180f\ufe00-\ufe0f\U000e0100-\U000e01ef\u2800]"
)
# The hyphen key of a Japanese keyboard types these, which are not in the dash category (Pd).
_OTHER_DASHES = "\N{MINUS SIGN}\N{KATAKANA-HIRAGANA PROLONGED SOUND MARK}"


def simplify_text(text: str) -> str:
    """Remove invisible characters, replace compatibility forms such as full-width, and collapse spaces."""
    visible_text = "".join(
        character for character in _BLANK_CHARACTER.sub("", text) if unicodedata.category(character) != "Cf"
    )
    return " ".join(unicodedata.normalize("NFKC", visible_text).split())


def fold_name(name: str) -> str:
    """Return a key that is equal for names that read the same, ignoring case. It is not for display."""
    return simplify_text(simplify_text(name).casefold()).replace("\N{RIGHT SINGLE QUOTATION MARK}", "'")


def fold_code(code: str) -> str:
    """Return `code` in upper case, without spaces, and with ASCII digits and dashes."""
    return "".join(_convert_to_ascii(character) for character in simplify_text(code).upper().replace(" ", ""))


def _convert_to_ascii(character: str) -> str:
    """A character that is neither a dash nor a digit is unchanged."""
    if character in _OTHER_DASHES or unicodedata.category(character) == "Pd":
        return "-"
    return str(unicodedata.decimal(character, character))
