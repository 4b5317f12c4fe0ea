import pytest

from bleibe.core.languages import Language
from bleibe.letters.output_checks import find_violations
from bleibe.letters.tests.samples import FACTS, build_facts
from dev.fixed_letter import write_fixed_letter


@pytest.mark.parametrize("language", Language.values)
def test_letter_passes_the_checks_for_model_output(language):
    facts = build_facts(translation_language=None if language == "de" else language)

    assert find_violations(write_fixed_letter(facts=facts, deadline=0), facts) == []


def test_letter_and_translation_name_the_district():
    letter = write_fixed_letter(facts=FACTS, deadline=0)

    assert "Die Lage in Neukölln" in letter.german_text
    assert "The location in Neukölln" in letter.translation
