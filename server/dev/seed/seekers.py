"""Complete applicant profiles, with documents."""

from dataclasses import dataclass
from decimal import Decimal
from typing import NamedTuple

from bleibe.accounts.models import User
from bleibe.media.models import MediaFile
from bleibe.profiles.models import ApplicantProfile, Document, DocumentKind
from dev.seed.accounts import create_user
from dev.seed.files import copy_media_file, create_original_document
from dev.seed.listing_builder import get_month_start


class Persona(NamedTuple):
    occupation: str
    employer: str
    net_income_monthly: int
    household_adults: int = 1
    household_children: int = 0
    pets: bool = False
    bio: str = ""


SEEKER_PERSONA = Persona(
    "Nurse",
    "Klinikum am Park",
    2850,
    bio="I moved to Berlin from Lviv two years ago. I am quiet, tidy and like to cook.",
)
PLUS_SEEKER_PERSONA = Persona(
    "Software engineer",
    "Nordlicht Software GmbH",
    5400,
    household_adults=2,
    bio="My husband and I are looking for a long-term home with a good train connection.",
)
APPLICANT_PERSONAS = {
    "Mehmet Yılmaz": Persona("Elektriker", "Elektro Brandt", 2900, 2, 1),
    "Agnieszka Nowak": Persona("Buchhalterin", "Steuerbüro Lenz", 2750),
    "Amir Rezaei": Persona("Doktorand", "Institut für Werkstoffe", 2200, bio="Ruhig, Radfahrer."),
    "Giulia Romano": Persona("Architektin", "Studio Kante", 3300, pets=True),
    "Andrei Popescu": Persona("Busfahrer", "Stadtverkehr Nord", 2600, 2),
    "Ivana Horvat": Persona("Erzieherin", "Kita Sonnenblume", 2450, 1, 1),
    "Omar Khalil": Persona("Assistenzarzt", "Klinikum am Park", 3900, 2),
    "Camille Laurent": Persona("Product designer", "Feldweg Apps", 3600, bio="I work from home."),
    "Dmytro Bondarenko": Persona("Softwareentwickler", "Datenwerk GmbH", 4300, 2, 1),
    "Lena Fischer": Persona("Studentin", "", 1150, bio="Meine Eltern übernehmen die Bürgschaft."),
    "Priya Nair": Persona("Data analyst", "Kiezlogistik AG", 3450),
    "Tomasz Kowalczyk": Persona("Koch", "Gasthaus Linde", 2300),
    "Elif Demir": Persona("Apothekerin", "Brunnen-Apotheke", 3200, pets=True),
    "Nikolai Sokolov": Persona("Musiklehrer", "", 2100),
    "Fatima Al-Sayed": Persona("Zahntechnikerin", "Dentallabor Ost", 2400, 2, 2),
    "Paul Richter": Persona("Tischler", "Holzwerk Richter", 2550),
    "Sofia Marin": Persona("Übersetzerin", "", 2350, bio="Seit sechs Jahren selbstständig."),
    "Kwame Mensah": Persona("Maschinenbauingenieur", "Turbinenbau Spree", 4100, 2),
    "Hanna Shevchenko": Persona("Pflegefachkraft", "Seniorenhaus Ahorn", 2700, 1, 1),
    "Marko Babić": Persona("Bauleiter", "Hochbau Mitte", 3800, 2),
    "Mai Nguyen": Persona("Physiotherapeutin", "Praxis Bewegung", 2380),
    "Daniel Okafor": Persona("Researcher", "Institut für Werkstoffe", 3050),
    "Shirin Ahmadi": Persona("Grafikerin", "Agentur Blau", 2650, pets=True),
    "Lukas Weber": Persona("Lehrer", "Gymnasium am See", 3500, 2),
}
DOCUMENT_SAMPLES = (
    (DocumentKind.ID, "Personalausweis", "JPEG"),
    (DocumentKind.INCOME, "Gehaltsabrechnung", "PDF"),
    (DocumentKind.CREDIT, "Schufa-Auskunft", "PDF"),
)
PLUS_APPLICANT_INTERVAL = 6


@dataclass(frozen=True)
class ProfileBuilder:
    documents_by_kind: dict[str, MediaFile]

    def create_profile(self, user: User, persona: Persona) -> None:
        ApplicantProfile.objects.update_or_create(
            user=user,
            defaults={
                **persona._asdict(),
                "net_income_monthly": Decimal(persona.net_income_monthly),
                "currency": "EUR",
                "smoker": False,
                "move_in_date": get_month_start(months_ahead=2),
            },
        )
        for kind, original in self.documents_by_kind.items():
            media_file = copy_media_file(original, owner=user)
            media_file.save()
            Document.objects.create(user=user, kind=kind, media_file=media_file)


def create_profile_builder(*, owner: User) -> ProfileBuilder:
    return ProfileBuilder(
        {
            kind: create_original_document(owner=owner, title=title, file_format=file_format)
            for kind, title, file_format in DOCUMENT_SAMPLES
        }
    )


def create_applicants(*, builder: ProfileBuilder) -> list[User]:
    applicants = []
    for number, (name, persona) in enumerate(APPLICANT_PERSONAS.items(), start=1):
        has_plus = number % PLUS_APPLICANT_INTERVAL == 0
        applicant = create_user(f"applicant{number}", name, has_plus=has_plus)
        builder.create_profile(applicant, persona)
        applicants.append(applicant)
    return applicants
