"""The German and English wording of advance-payment fraud."""

from bleibe.text_signals.rules import Rule, TextSignal, allow_words

PAYING = (
    r"(?:be|an|ein)?(?:ge)?zahl(?:e|en|st|t|bar|ung)|(?:ue|u)berw(?:eis|ies)\w*|hinterleg\w*"
    r"|entricht\w*|faellig|pay|pays|paying|paid|payable|payment|transfer\w*|wired?"
)
MONEY = r"\w*kaution|anzahlung|geld|\w*betrag|\w*gebuehr|deposit|money|fee|funds|amount"
PAYMENT = rf"{PAYING}|{MONEY}|zahlungseingang|geldeingang"
VIEWING = (
    r"\w*besichtig\w*|an(?:zu)?(?:sehen|schauen)|(?:wohnung|zimmer) (?:ge)?(?:sehen|zeigen)"
    r"|viewings?|visit\w*|inspect\w*|tour|(?:view|see|seen|seeing|show)"
    r" (?:you )?(?:it|the (?:flat|apartment|room|place|property|house|studio))"
)
# Paying in advance is normal for the monthly rent, and once there is a contract.
REGULAR_PAYMENT = (
    r"monatlich\w*|jeden monats?|werktag\w*|\w*nebenkosten\w*|betriebskosten\w*|heizkosten\w*"
    r"|monthly|(?:each|every|per) month|utilities|heating|(?:vielen dank|danke|thanks?|thank you)"
    r" (?:im voraus|vorab|in advance)"
    rf"|(?:nach|bei|after|at|on|upon|once){allow_words(3)}(?:\w*vertrag\w*|unterschrift"
    r"|unterzeichnung|besichtigung|einzug|sign\w*|viewing|contract|lease|move-in|moving in)"
)
VIEWING_COMES_FIRST = (
    rf"(?:nach|after|following) (?:\w+ ){{0,2}}(?:{VIEWING})"
    rf"|(?:erst|zuerst) (?:die |eine )?(?:{VIEWING})|(?:{VIEWING}) first"
)
AFTER_PAYMENT = (
    rf"(?:nach|sobald|nachdem|gegen|wenn|once|after|as soon as|upon|when){allow_words(4)}"
    rf"(?:{PAYMENT})"
)

PAYMENT_BEFORE_VIEWING_RULES = (
    Rule(r"vor(?:aus)?kass[ae]|vorab(?:zahlung|ueberweisung)"),
    Rule(r"vorauszahlung|(?:advance|upfront) payment|pre-?payment", unless=REGULAR_PAYMENT),
    Rule(
        r"(?:reservierungs|besichtigungs|schluessel)-?(?:gebuehr|kaution|pauschale)"
        r"|(?:reservation|viewing|holding|booking) (?:fee|deposit)",
        unless=VIEWING_COMES_FIRST,
    ),
    Rule(rf"(?:vor|bevor|ehe|ohne|before|prior to|without){allow_words(5)}(?:{VIEWING})", PAYMENT),
    Rule(
        r"vorab|vorher|vorweg|im vorr?aus|zuerst|zunaechst|in advance|up ?front|beforehand"
        r"|first(?! (?:month|rent|floor|of|instal|payment|day|week|and)\w*)",
        rf"{PAYING}|(?:send|schick\w*|sende\w*|brauche|benoetige|need){allow_words(3)}(?:{MONEY})",
        unless=f"{REGULAR_PAYMENT}|{VIEWING_COMES_FIRST}",
    ),
    Rule(AFTER_PAYMENT, VIEWING, unless=VIEWING_COMES_FIRST),
    Rule(rf"(?:{PAYING}){allow_words(8)}(?:dann|danach|then){allow_words(6)}(?:{VIEWING})"),
    Rule(
        r"reservier\w*|zu sichern|to (?:reserve|secure|hold|book)",
        PAYMENT,
        unless=f"{REGULAR_PAYMENT}|{VIEWING_COMES_FIRST}",
    ),
    Rule(r"escrow|airbnb|booking\.com|treuhand(?:service|dienst|firma)", PAYING),
    Rule(
        rf"(?:ohne|without){allow_words(2)}(?:{PAYMENT})"
        rf"|(?:until|unless|solange){allow_words(4)}(?:{PAYMENT})",
        rf"(?:keine?n?|nicht|no|not|cannot|cant|wont){allow_words(4)}(?:{VIEWING})",
        includes_negation=True,
    ),
    Rule(
        r"nicht (?:gefaellt|gefallen|zusagt)|nichtgefallen|(?:dont|do not) like",
        r"geld zurueck|\w*erstatt\w*|refund\w*|money back",
        includes_negation=True,
    ),
)

KEYS = r"\w*schl(?:ue|u)ssel\w*|keys?(?! (?:facts|details|data|information|features))"
CARRIERS = r"dhl|ups|fedex|tnt|dpd|hermes|gls|\w*kurier\w*|courier"
KEYS_BY_POST_RULES = (
    Rule(
        KEYS,
        rf"{CARRIERS}|(?:per|mit|via|by|durch|ueber|in|through)(?: der| die| the| \w+ed| express)?"
        r" (?:post|mail|paket\w*|einschreiben|brief|express|parcel)|postweg|postalisch|\w*versand",
        unless=r"persoenlich\w* uebergeb\w*|vor ort|bei der uebergabe|at the handover",
    ),
    Rule(
        rf"(?:(?:zu|ver)?(?:schick|send)\w*|post|mail|ship){allow_words(3)}(?:{KEYS})"
        rf"|(?:{KEYS}){allow_words(5)}(?:(?:zu|ver)?(?:ge)?(?:schick|send|sandt)\w*|geliefert"
        r"|sent|posted|mailed|shipped|delivered)",
        unless=r"persoenlich\w*|vor ort|in person|code|key ?box|schluessel(?:box|safe|kasten)",
    ),
)

IRREVERSIBLE_PAYMENT_RULES = (
    Rule(
        r"western[ -]?union|money ?gram|ria money|world ?remit|paysafe ?(?:card|karte)?\w*",
        unless=r"um die ecke|nebenan|in der naehe|erdgeschoss|next door|nearby|around the corner",
    ),
    Rule(
        r"bitcoins?|btc|usdt|tether|ethereum|krypto\w*|crypto\w*|gift ?cards?|vouchers?"
        r"|\w*(?:geschenk|gutschein|guthaben)(?:karte|code)\w*|prepaid[ -]?(?:card|karte)\w*"
        r"|(?:amazon|steam|itunes|apple|google[ -]play)[ -]?(?:gutschein|karte|card|code)\w*",
        rf"{PAYMENT}|miete|rent|akzeptier\w*|accept\w*|send\w*|schick\w*|kauf\w*|buy|wallet",
    ),
    Rule(r"paypal", r"freunde?n?|familie|friends?|family|f ?& ?f"),
    Rule(r"bargeld|cash", r"(?:per|by|in the|mit der) (?:post|mail|brief|kurier|courier)"),
)

FOREIGN_LOCATIONS = (
    r"england|uk|united kingdom|grossbritannien|schottland|scotland|ire?land|spanien|spain"
    r"|italien|italy|frankreich|france|portugal|griechenland|greece|zypern|cyprus|malta|schweden"
    r"|sweden|norwegen|norway|daenemark|denmark|finn?land|belgien|belgium|holland|niederlanden?"
    r"|netherlands|polen|poland|tuerkei|turkey|usa|us|united states|ameri[ck]a|[ck]anada|dubai"
    r"|australi(?:a|en)|(?:west |sued|south )?afri[ck]a|nigeria|ghana|ken[iy]a|asien|asia|china"
    r"|japan|singapur|singapore|london|manchester|liverpool|edinburgh|glasgow|dublin|madrid"
    r"|barcelona|valencia|lissabon|lisbon|rome?|mailand|milan|paris|oslo|stockholm|new york"
)
ABROAD = (
    r"(?:im|ins|in) ausland|ausser landes|abroad|overseas|out(?:side)? (?:of )?(?:the country"
    rf"|germany|austria|switzerland)|(?:in|nach|to|auf) (?:the |den |der )?(?:{FOREIGN_LOCATIONS})"
    r"|offshore|(?:oel|bohr)(?:plattform|insel)|oil (?:rig|platform)|auslandseinsatz"
)
# A subletter who announces a stay abroad is still here to show the home.
OTHER_PERIOD = (
    r"zwischenmiete|untermiete|\w*semester|waehrend|ab (?:dem )?\w+|vo[nm] \S+ (?:\S+ )?bis|werde"
    r"|war|gelebt|gewohnt|frueher|sublet\w*|while|from \S+ (?:\S+ )?(?:to|until)|(?:will|ill) be"
    r"|going|lived|used to|was|geboren|aufgewachsen|born|grew up"
)
LISTER_ABROAD_RULES = (
    Rule(
        r"ich|wir|i|im|we|eigentuemer\w*|vermieter\w*|besitzer\w*|owner|landlord|landlady",
        r"bin|sind|ist|(?:leb|wohn|arbeit|befind)e?[nt]?|\w*gezogen|ziehen|versetzt|ausgewandert"
        r"|am|im|are|is|lives?|living|works?|working|based|moved?|relocated?|transferred|stationed",
        ABROAD,
        unless=rf"{OTHER_PERIOD}|(?:sie|du|you)(?: \S+){{0,3}} (?:{ABROAD})",
    ),
    Rule(
        ABROAD,
        rf"(?:nicht|keine?|cannot|cant|unable|not|no){allow_words(4)}(?:{VIEWING}|zeigen|show"
        r"|treffen|meet|vor ort|persoenlich|in person)|besichtigung (?:\w+ ){0,3}nicht",
        includes_negation=True,
    ),
    Rule(
        r"(?:bin|sind|lebe|wohne|am|im|are|live)(?: \w+){0,3} (?:nicht|not)(?: mehr| currently)?"
        r" (?:in (?:deutschland|oesterreich|der schweiz|germany|austria|switzerland|the country)"
        r"|im land)",
        r"ich|wir|i|im|we",
        includes_negation=True,
    ),
)

IBAN_RULES = (
    Rule(
        r"(?:iban:? [a-z]{2} ?|[a-z]{2})\d\d(?:[ -]?[a-z]{1,4})?(?:[ .-]?\d){10,30}\w*",
        includes_negation=True,
    ),
)

PAYMENT_RULES = {
    TextSignal.PAYMENT_BEFORE_VIEWING: PAYMENT_BEFORE_VIEWING_RULES,
    TextSignal.KEYS_BY_POST: KEYS_BY_POST_RULES,
    TextSignal.IRREVERSIBLE_PAYMENT: IRREVERSIBLE_PAYMENT_RULES,
    TextSignal.LISTER_ABROAD: LISTER_ABROAD_RULES,
    TextSignal.IBAN: IBAN_RULES,
}
