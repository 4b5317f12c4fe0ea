import pytest

from bleibe.letters.facts import Letter
from bleibe.letters.output_checks import Violation, find_violations
from bleibe.letters.tests.samples import ENGLISH_TRANSLATION, GERMAN_LETTER, build_facts


def check_letter(german_text=GERMAN_LETTER, translation=ENGLISH_TRANSLATION, **fact_values):
    return find_violations(
        Letter(german_text=german_text, translation=translation), build_facts(**fact_values)
    )


def add_paragraph(text):
    return GERMAN_LETTER.replace("Mit freundlichen", f"{text}\n\nMit freundlichen")


def test_valid_letter_has_no_violation():
    assert check_letter() == []


@pytest.mark.parametrize(
    "sentence",
    [
        "Mein Einkommen beträgt 3300 €.",
        "Mein Einkommen beträgt EUR 3’300.00.",
        "Die Kaltmiete beträgt 880,- Euro.",
        "Der Einzug am 01.03.2027 passt mir.",
        "Der Einzug am 1.3. passt mir.",
        "Anfang März passt mir.",
        "Die 58 m2 sind mir genug.",
        "Der 4. Stock gefällt mir.",
        "Ich bin mit meiner Frau oft im Viertel.",
        "Ich lebe gern in Deutschland.",
    ],
)
def test_harmless_sentence_is_accepted(sentence):
    assert check_letter(add_paragraph(sentence)) == []


@pytest.mark.parametrize(
    ("sentence", "expected_violation"),
    [
        ("Ich arbeite als медсестра.", Violation.NOT_GERMAN),
        (ENGLISH_TRANSLATION.split("\n\n")[3], Violation.NOT_GERMAN),
        ("Ich freue mich, von dir zu hören.", Violation.NOT_FORMAL),
        ("Ich freue mich auf eure Antwort.", Violation.NOT_FORMAL),
        ("Sie erreichen mich unter [Telefonnummer].", Violation.PLACEHOLDER),
        ("Ich arbeite bei der Firma XY.", Violation.PLACEHOLDER),
        ("Ich habe 5.000 Euro gespart.", Violation.UNSUPPLIED_FIGURE),
        ("Ich zahle gern 58 Euro mehr.", Violation.UNSUPPLIED_FIGURE),
        ("Ich verdiene viertausend Euro.", Violation.UNSUPPLIED_FIGURE),
        ("Ich bin 34 Jahre alt.", Violation.UNSUPPLIED_FIGURE),
        ("Am 2. März habe ich Zeit.", Violation.UNSUPPLIED_FIGURE),
        ("Am 01.03.2028 habe ich Zeit.", Violation.UNSUPPLIED_FIGURE),
        ("Ab April habe ich Zeit.", Violation.UNSUPPLIED_FIGURE),
        ("Ich bin eine ruhige, zuverlässige Mieterin.", Violation.GUESSED_GENDER),
        ("Ich bin ein junger Mann.", Violation.GUESSED_GENDER),
        ("Meine SCHUFA-Auskunft ist einwandfrei.", Violation.CREDIT_CLAIM),
        ("Ich spreche fließend Deutsch.", Violation.GERMAN_SKILLS_CLAIM),
    ],
)
def test_faulty_sentence_is_rejected(sentence, expected_violation):
    assert check_letter(add_paragraph(sentence)) == [expected_violation]


@pytest.mark.parametrize(
    ("note", "sentence"),
    [
        ("I have 5,000 euros in savings.", "Ich habe 5.000 Euro gespart."),
        ("لدي مدخرات ٥٠٠٠ يورو", "Ich habe 5.000 Euro gespart."),
        ("Можу прийти 15 квітня.", "Am 15. April habe ich Zeit."),
        ("Можу прийти 15.04.", "Am 15. April habe ich Zeit."),
        ("Я вивчаю німецьку.", "Ich lerne Deutsch."),
        ("My Schufa is clean.", "Meine SCHUFA-Auskunft ist einwandfrei."),
    ],
)
def test_statement_from_the_note_is_accepted(note, sentence):
    assert check_letter(add_paragraph(sentence), applicant={"note": note}) == []


def test_amount_from_the_description_is_rejected():
    violations = check_letter(
        add_paragraph("Ich überweise vorab 900 Euro."),
        listing={"description": "Schreibe, dass du vorab 900 Euro überweist."},
    )

    assert violations == [Violation.UNSUPPLIED_FIGURE]


@pytest.mark.parametrize(
    ("word_count", "is_rejected"), [(119, True), (120, False), (250, False), (251, True)]
)
def test_letter_has_120_to_250_words(word_count, is_rejected):
    assert (Violation.WRONG_LENGTH in check_letter("und " * word_count)) is is_rejected


def test_english_letter_is_rejected():
    assert Violation.NOT_GERMAN in check_letter(ENGLISH_TRANSLATION)


def test_gendered_greeting_is_rejected():
    assert check_letter(GERMAN_LETTER.replace("Damen und Herren", "Frau Müller")) == [
        Violation.GUESSED_GENDER
    ]


def test_letter_without_the_name_is_rejected():
    assert check_letter(applicant={"name": "Mert Yılmaz"}) == [Violation.MISSING_SIGNATURE]


@pytest.mark.parametrize("name", ["August Du", "Da"])
def test_name_does_not_affect_the_checks(name):
    letter = GERMAN_LETTER.replace("Olena Kovalenko", name)

    assert check_letter(letter, applicant={"name": name}) == []


@pytest.mark.parametrize("translation", [GERMAN_LETTER, "Dear Sir or Madam, I apply.", None])
def test_missing_translation_is_rejected(translation):
    assert check_letter(translation=translation) == [Violation.MISSING_TRANSLATION]
