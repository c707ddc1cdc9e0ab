"""Validation of text that a driver types or pastes."""

import unicodedata

BIDIRECTIONAL_CONTROL_CLASSES = {"LRE", "RLE", "LRO", "RLO", "PDF", "LRI", "RLI", "FSI", "PDI"}


def normalize_text(value: object) -> object:
    """Return `value` as one trimmed line. Values of other types are left for Pydantic to refuse."""
    if not isinstance(value, str):
        return value
    text = " ".join(value.split())
    for character in text:
        if unicodedata.category(character) in ("Cc", "Cs"):
            raise ValueError(f"must not contain the control character U+{ord(character):04X}")
    # Pasted text can hold these invisibly, and they would reorder the text that follows on screen.
    return "".join(
        character
        for character in text
        if unicodedata.bidirectional(character) not in BIDIRECTIONAL_CONTROL_CLASSES
    ).strip()
