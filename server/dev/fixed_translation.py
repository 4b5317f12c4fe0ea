"""A translator for development. It knows the demo's notes and messages, and tags any other text."""

import json
from pathlib import Path

# Each entry is one text by language.
PHRASEBOOK: list[dict[str, str]] = json.loads(Path(__file__).with_suffix(".json").read_bytes())


def translate_from_phrasebook(*, text: str, language: str, deadline: float) -> str:
    entry = next((entry for entry in PHRASEBOOK if text in entry.values()), {})
    return entry.get(language, f"[{language}] {text}")
