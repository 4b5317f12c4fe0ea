import pytest

from bleibe.text_signals.detection import Finding, detect_payment_signals, find_signals

EXAMPLES_BY_SIGNAL = {
    "payment_before_viewing": [
        "Vermietung nur gegen Vorkasse.",
        "Bitte überweisen Sie die Kaution vor der Besichtigung.",
        "Keine Haustiere, Kaution bitte vorab überweisen.",
        "Ohne Anzahlung keine Besichtigung.",
        "Sobald das Geld da ist, können Sie die Wohnung ansehen.",
        "Es fällt eine Reservierungsgebühr von 200 € an.",
        "You need to pay the deposit before you can see the flat.",
        "I can’t meet you so please send the money first.",
        "To reserve the room, transfer 500 euros today.",
        "If you don't like it, you get your money back.",
    ],
    "keys_by_post": [
        "Den Schlüssel schicke ich Ihnen per Post.",
        "Die Wohnungsschluessel werden Ihnen zugeschickt.",
        "The keys come by DHL.",
        "I cannot come and I will mail you the keys.",
    ],
    "irreversible_payment": [
        "Zahlung nur per Western Union.",
        "Die Kaution bitte in Bitcoin.",
        "PayPal an Freunde und Familie geht am schnellsten.",
        "No bank transfers, just buy Amazon gift cards.",
    ],
    "lister_abroad": [
        "Ich lebe zurzeit im Ausland.",
        "Leider bin ich beruflich nach London gezogen.",
        "Ich bin gerade nicht in Deutschland.",
        "I'm currently working on an oil rig.",
        "I moved to Spain and cannot show you the flat.",
    ],
    "iban": [
        "Konto: DE89 3704 0044 0532 0130 00",
        "gb29nwbk60161331926819",
        "Nicht vergessen: IBAN AT 61 1904 3002 3457 3201",
    ],
    "discrimination": [
        "Keine Ausländer.",
        "Wir vermieten nur an Deutsche.",
        "Bewerber mit Migrationshintergrund werden nicht berücksichtigt.",
        "Nur mit deutschem Pass.",
        "No Muslims please.",
        "We do not rent to refugees.",
        "German citizens only.",
    ],
}
NEGATIONS = [
    "Keine Vorkasse!",
    "Vorkasse wird nicht verlangt.",
    "Ohne Vorkasse und ohne Provision.",
    "Zahlen Sie nichts, bevor Sie die Wohnung gesehen haben.",
    "Wir verlangen nie, dass Sie vor der Besichtigung zahlen.",
    "Schlüssel verschicken wir nicht per Post.",
    "Wir akzeptieren kein Western Union, MoneyGram oder Bitcoin.",
    "Vorsicht vor Betrügern, die Vorkasse verlangen.",
    "Ich lebe nicht im Ausland.",
    "Wir vermieten nicht nur an Deutsche.",
    "We never ask for payment before a viewing.",
    "I won’t send the keys by post.",
]
ORDINARY_TEXTS = [
    "Die Miete ist monatlich im Voraus zu zahlen.",
    "Nebenkosten: 180 € Vorauszahlung.",
    "Die Kaution ist nach der Besichtigung und Vertragsunterzeichnung zu überweisen.",
    "Bitte senden Sie vor der Besichtigung Ihre Gehaltsnachweise.",
    "Wegen eines Auslandssemesters vermiete ich meine Wohnung.",
    "Ich bin von März bis August in Spanien.",
    "Schlüsselübergabe am 1. März, die Post ist um die Ecke.",
    "Ausländer sind herzlich willkommen.",
    "Frauen-WG, keine Haustiere, keine Raucher.",
    "Wir haben keine Kinder.",
    "Call me at 0049 30 1234 5678 90.",
    "The deposit is paid after you sign the contract.",
    "I work at a crypto start-up.",
    "Wohnung schön groß, ich vermieten ab März, du kommen gucken wann wollen.",
    "",
]


@pytest.mark.parametrize(
    ("signal", "text"),
    [(signal, text) for signal, texts in EXAMPLES_BY_SIGNAL.items() for text in texts],
)
def test_wording_gives_exactly_its_signal(signal, text):
    assert [finding.signal for finding in find_signals(text)] == [signal]


@pytest.mark.parametrize("text", NEGATIONS)
def test_negation_gives_no_signal(text):
    assert find_signals(text) == []


@pytest.mark.parametrize("text", ORDINARY_TEXTS)
def test_ordinary_text_gives_no_signal(text):
    assert find_signals(text) == []


def test_finding_quotes_the_first_sentence_of_its_signal():
    findings = find_signals("Keine Provision. Nur gegen Vorkasse! Wirklich nur Vorkasse.")

    assert findings == [Finding("payment_before_viewing", "Nur gegen Vorkasse!")]


def test_payment_signals_leave_out_discrimination():
    assert detect_payment_signals("Keine Ausländer. Schlüssel per Post.") == ["keys_by_post"]
