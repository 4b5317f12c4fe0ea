"""The demo cities. Rents are cold, per m² and month, near the asking rents of 2025."""

from dataclasses import dataclass
from typing import NamedTuple


class Neighborhood(NamedTuple):
    postcode: str
    district: str
    streets: tuple[str, ...]


@dataclass(frozen=True)
class Market:
    country: str
    city_name: str
    listing_count: int
    flat_rent_per_m2: float
    room_rent_per_m2: float
    neighborhoods: tuple[Neighborhood, ...]


def parse_neighborhoods(table: str) -> tuple[Neighborhood, ...]:
    """Parse lines of the form `postcode district: street, street`."""
    neighborhoods = []
    for line in table.strip().splitlines():
        label, streets = line.strip().split(": ")
        postcode, district = label.split(" ", maxsplit=1)
        neighborhoods.append(Neighborhood(postcode, district, tuple(streets.split(", "))))
    return tuple(neighborhoods)


NEIGHBORHOOD_TABLES = {
    "Berlin": """
        12045 Neukölln: Weserstraße, Sonnenallee, Fuldastraße
        10437 Prenzlauer Berg: Raumerstraße, Lychener Straße, Dunckerstraße
        10245 Friedrichshain: Simon-Dach-Straße, Wühlischstraße, Sonntagstraße
        10967 Kreuzberg: Graefestraße, Dieffenbachstraße, Böckhstraße
        13353 Wedding: Sprengelstraße, Triftstraße, Tegeler Straße
        10551 Moabit: Waldstraße, Oldenburger Straße, Emdener Straße
        10823 Schöneberg: Akazienstraße, Belziger Straße, Eisenacher Straße
        10627 Charlottenburg: Pestalozzistraße, Schillerstraße, Krumme Straße
        13187 Pankow: Florastraße, Wollankstraße, Breite Straße
        10365 Lichtenberg: Siegfriedstraße, Normannenstraße, Fanningerstraße
        10119 Mitte: Torstraße, Choriner Straße, Zionskirchstraße
        12163 Steglitz: Lepsiusstraße, Muthesiusstraße, Schloßstraße
    """,
    "München": """
        80801 Schwabing: Hohenzollernstraße, Kurfürstenstraße, Ainmillerstraße
        80799 Maxvorstadt: Türkenstraße, Amalienstraße, Adalbertstraße
        81667 Haidhausen: Pariser Straße, Wörthstraße, Preysingstraße
        81371 Sendling: Implerstraße, Daiserstraße, Oberländerstraße
        80634 Neuhausen: Donnersbergerstraße, Schulstraße, Volkartstraße
        81541 Giesing: Tegernseer Landstraße, Zugspitzstraße, Alpenstraße
    """,
    "Hamburg": """
        20255 Eimsbüttel: Osterstraße, Lutterothstraße, Stellinger Weg
        22765 Ottensen: Bahrenfelder Straße, Friedensallee, Große Rainstraße
        22303 Winterhude: Mühlenkamp, Jarrestraße, Semperstraße
        20359 St. Pauli: Wohlwillstraße, Paul-Roosen-Straße, Hein-Hoyer-Straße
        22305 Barmbek-Nord: Fuhlsbüttler Straße, Hellbrookstraße, Drosselstraße
        21107 Wilhelmsburg: Veringstraße, Fährstraße, Weimarer Straße
    """,
    "Köln": """
        50823 Ehrenfeld: Körnerstraße, Venloer Straße, Simrockstraße
        50733 Nippes: Neusser Straße, Florastraße, Sechzigstraße
        50937 Sülz: Berrenrather Straße, Sülzburgstraße, Zülpicher Straße
        50679 Deutz: Deutzer Freiheit, Tempelstraße, Mathildenstraße
        51103 Kalk: Kalker Hauptstraße, Trimbornstraße, Vietorstraße
    """,
    "Frankfurt am Main": """
        60385 Bornheim: Berger Straße, Saalburgstraße, Arnsburger Straße
        60594 Sachsenhausen: Schweizer Straße, Textorstraße, Brückenstraße
        60487 Bockenheim: Leipziger Straße, Basaltstraße, Falkstraße
        60318 Nordend: Glauburgstraße, Oeder Weg, Lenaustraße
    """,
    "Stuttgart": """
        70176 West: Johannesstraße, Senefelderstraße, Ludwigstraße
        70199 Heslach: Böblinger Straße, Möhringer Straße, Burgstallstraße
        70372 Bad Cannstatt: Daimlerstraße, Seelbergstraße, König-Karl-Straße
        70563 Vaihingen: Hauptstraße, Robert-Koch-Straße, Vollmoellerstraße
    """,
    "Leipzig": """
        04229 Plagwitz: Karl-Heine-Straße, Zschochersche Straße, Weißenfelser Straße
        04275 Südvorstadt: Karl-Liebknecht-Straße, Kochstraße, Fichtestraße
        04277 Connewitz: Bornaische Straße, Wolfgang-Heinze-Straße, Biedermannstraße
        04155 Gohlis: Gohliser Straße, Menckestraße, Georg-Schumann-Straße
        04317 Reudnitz: Dresdner Straße, Täubchenweg, Oststraße
    """,
    "Wien": """
        1070 Neubau: Burggasse, Zieglergasse, Lindengasse
        1020 Leopoldstadt: Taborstraße, Praterstraße, Große Sperlgasse
        1050 Margareten: Pilgramgasse, Reinprechtsdorfer Straße, Schönbrunner Straße
        1160 Ottakring: Thaliastraße, Brunnengasse, Hasnerstraße
        1030 Landstraße: Ungargasse, Rennweg, Löwengasse
        1100 Favoriten: Quellenstraße, Gudrunstraße, Sonnwendgasse
    """,
    "Graz": """
        8010 Geidorf: Heinrichstraße, Zinzendorfgasse, Humboldtstraße
        8020 Lend: Mariahilferstraße, Keplerstraße, Wiener Straße
        8010 Jakomini: Münzgrabenstraße, Klosterwiesgasse, Schönaugasse
    """,
    "Zürich": """
        8004 Aussersihl: Langstrasse, Badenerstrasse, Stauffacherstrasse
        8003 Wiedikon: Idastrasse, Zurlindenstrasse, Bertastrasse
        8050 Oerlikon: Schaffhauserstrasse, Franklinstrasse, Regensbergstrasse
        8037 Wipkingen: Rosengartenstrasse, Nordstrasse, Röschibachstrasse
    """,
    "Basel": """
        4053 Gundeldingen: Güterstrasse, Dornacherstrasse, Gundeldingerstrasse
        4057 Matthäus: Feldbergstrasse, Klybeckstrasse, Hammerstrasse
        4056 St. Johann: Elsässerstrasse, Mülhauserstrasse, Vogesenstrasse
    """,
    "Bern": """
        3012 Länggasse: Länggassstrasse, Mittelstrasse, Gesellschaftsstrasse
        3014 Breitenrain: Moserstrasse, Rodtmattstrasse, Stauffacherstrasse
        3007 Mattenhof: Monbijoustrasse, Seftigenstrasse, Belpstrasse
    """,
}

MARKETS = tuple(
    Market(country, name, count, flat, room, parse_neighborhoods(NEIGHBORHOOD_TABLES[name]))
    for country, name, count, flat, room in (
        ("DE", "Berlin", 130, 15.8, 27.0),
        ("DE", "München", 68, 23.0, 37.0),
        ("DE", "Hamburg", 62, 15.6, 30.0),
        ("DE", "Köln", 48, 15.2, 26.0),
        ("DE", "Frankfurt am Main", 44, 17.6, 30.0),
        ("DE", "Stuttgart", 44, 16.1, 28.0),
        ("DE", "Leipzig", 44, 10.1, 17.0),
        ("AT", "Wien", 56, 19.1, 25.0),
        ("AT", "Graz", 22, 10.1, 19.0),
        ("CH", "Zürich", 44, 35.8, 58.0),
        ("CH", "Basel", 20, 24.9, 40.0),
        ("CH", "Bern", 18, 24.7, 41.0),
    )
)
BERLIN = MARKETS[0]
