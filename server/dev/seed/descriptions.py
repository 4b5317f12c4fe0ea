"""Composes a German description from one sentence of each group."""

from random import Random

from babel.dates import format_date
from babel.numbers import format_decimal

from bleibe.city_stats.models import HomeType
from bleibe.geography.countries import apply_german_spelling
from bleibe.listings.models import Listing

OPENINGS: dict[str, tuple[str, ...]] = {
    HomeType.FLAT: (
        "Helle {rooms}-Zimmer-Wohnung mit {area} m² in einem sanierten Altbau in {district}.",
        "Wir vermieten eine gut geschnittene Wohnung mit {area} m² im {floor}. Obergeschoss.",
        "Frisch renovierte {rooms}-Zimmer-Wohnung in einer ruhigen Seitenstraße in {district}.",
        "Erstbezug nach Sanierung: {area} m² mit viel Tageslicht, mitten in {district}.",
        "Gemütliche Wohnung im {floor}. Stock eines gepflegten Hauses mit acht Parteien.",
        "Von privat: moderne {rooms}-Zimmer-Wohnung mit Blick in den grünen Innenhof.",
        "Die Wohnung liegt im {floor}. Stock eines Neubaus mit Aufzug und ist {area} m² groß.",
    ),
    HomeType.ROOM: (
        "In unserer {flatmates}er-WG in {district} wird ein helles Zimmer mit {area} m² frei.",
        "Wir suchen jemanden für ein ruhiges Zimmer ({area} m²) zum Innenhof.",
        "Möbliertes WG-Zimmer mit {area} m² im {floor}. Stock eines Altbaus in {district}.",
        "Unsere Mitbewohnerin zieht aus, deshalb wird ihr {area} m² großes Zimmer frei.",
        "Sonniges Zimmer in einer internationalen {flatmates}er-WG in {district}.",
    ),
    HomeType.SUBLET: (
        "Wegen eines Auslandssemesters vermiete ich meine Wohnung in {district} bis {end}.",
        "Möblierte {rooms}-Zimmer-Wohnung mit {area} m² zur Zwischenmiete bis {end}.",
        "Ich arbeite bis {end} in einer anderen Stadt und suche jemanden für meine Wohnung.",
        "Wohnen auf Zeit in {district}: {area} m², komplett eingerichtet, frei bis {end}.",
    ),
}
FEATURES: dict[str, tuple[str, ...]] = {
    HomeType.FLAT: (
        "Die Einbauküche mit Geschirrspüler gehört zur Wohnung.",
        "Das Bad hat ein Fenster und einen Anschluss für die Waschmaschine.",
        "In den Wohnräumen liegt Eichenparkett.",
        "Der Balkon geht nach Südwesten und hat bis zum Abend Sonne.",
        "Ein Kellerabteil und ein Fahrradraum sind vorhanden.",
        "Geheizt wird mit Fernwärme, die Fenster sind dreifach verglast.",
        "Ein Glasfaseranschluss liegt bereits in der Wohnung.",
        "Den Garten hinter dem Haus dürfen alle Parteien nutzen.",
    ),
    HomeType.ROOM: (
        "Küche und Bad teilen wir uns, Waschmaschine und Spülmaschine sind da.",
        "Bett, Schreibtisch und Schrank können im Zimmer bleiben.",
        "Wir kochen gern zusammen, aber alle haben auch ihren eigenen Alltag.",
        "Wir sind zwischen 24 und 33 und sprechen Deutsch und Englisch.",
        "Der Putzplan hängt am Kühlschrank und funktioniert meistens.",
        "Im Sommer sitzen wir oft auf dem gemeinsamen Balkon.",
    ),
    HomeType.SUBLET: (
        "Geschirr, Bettwäsche und Handtücher sind vorhanden.",
        "Es gibt einen Arbeitsplatz mit Monitor und schnelles WLAN.",
        "Die Hausverwaltung hat der Untervermietung schriftlich zugestimmt.",
        "Meine Pflanzen freuen sich einmal pro Woche über Wasser.",
        "Die Waschmaschine steht im Bad, das Fahrrad im Hof darf mitbenutzt werden.",
    ),
}
SURROUNDINGS = (
    "Supermarkt, Bäckerei und Apotheke erreicht man in fünf Minuten zu Fuß.",
    "Die nächste Haltestelle ist um die Ecke, ins Zentrum dauert es eine Viertelstunde.",
    "Rundherum gibt es viele Cafés, und samstags ist Wochenmarkt.",
    "Ein großer Park liegt nur zwei Straßen weiter.",
    "Kindergarten und Schule sind ganz in der Nähe.",
    "Zur Universität sind es zehn Minuten mit dem Rad.",
)
CLOSINGS = (
    "Besichtigungen sind abends und am Wochenende möglich.",
    "Haustiere nach Absprache. In der Wohnung wird nicht geraucht.",
    "Wir freuen uns über ein paar Sätze zur Person.",
    "Anfragen gern auch auf Englisch.",
    "Zur Besichtigung bitte einen Einkommensnachweis mitbringen.",
)


def compose_description(listing: Listing, random: Random) -> str:
    end_date = listing.available_until
    opening = random.choice(OPENINGS[listing.type]).format(
        area=listing.area_m2,
        rooms=format_decimal(listing.rooms or 1, locale="de"),
        district=listing.district,
        floor=random.randint(1, 4),
        flatmates=random.randint(2, 4),
        end=format_date(end_date, "'Ende' MMMM", locale="de") if end_date else "",
    )
    features = " ".join(random.sample(FEATURES[listing.type], 3))
    text = f"{opening} {features}\n\n{random.choice(SURROUNDINGS)} {random.choice(CLOSINGS)}"
    return apply_german_spelling(text, country=listing.country)
